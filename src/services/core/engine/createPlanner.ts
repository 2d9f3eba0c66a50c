import { playsUntouched, type StretchPlan } from '../stretch/plan';
import { planStretch } from '../stretch/planStretch';
import { needsOf, type Playhead, type PreviewedLoop } from './needs';
import { Status, type LoopAudio, type Planner, type Rendition, type SpliceMessage } from './protocol';
import { EMPTY_SCORE } from './score';

/** A few milliseconds on a phone. */
const SEARCHES_PER_CALL = 12;

interface Job {
  rendition: Rendition;
  /** Null once the plan is with the engine. */
  steps: Generator<void, StretchPlan> | null;
}

/**
 * Finds splices for the engine, off the audio thread. It hears the same commands, reads the playhead from the
 * status, and plans first what will be heard first.
 */
export function createPlanner(status: Float64Array, deliver: (message: SpliceMessage) => void): Planner {
  const loops = new Map<string, LoopAudio>();
  const jobs = new Map<string, Job>();
  let score = EMPTY_SCORE;
  let preview: PreviewedLoop | null = null;
  /** The pads that this run has used, among which are all that sound. */
  let tapped = new Set<string>();
  let queue: Job[] = [];
  /** Where the playhead was when the queue was ordered. Null when a command has made the order stale. */
  let orderedAt: Playhead | null = null;

  function dropJobs(unwanted: (rendition: Rendition, key: string) => boolean): void {
    jobs.forEach(({ rendition, steps }, key) => {
      if (!unwanted(rendition, key)) return;
      jobs.delete(key);
      if (!steps) deliver({ type: 'splices', ...rendition, plan: null });
    });
  }

  function order(playhead: Playhead): void {
    const needs = needsOf(score, preview, playhead, tapped);
    // Until a new tempo has taken over, the engine may still reach any clip at the old one.
    const outgoingBpm = playhead.bpm === score.bpm ? null : playhead.bpm;
    dropJobs(({ bpm }, key) => !needs.has(key) && bpm !== outgoingBpm);

    queue = [];
    needs.forEach((rendition, key) => {
      const loop = loops.get(rendition.loopId);
      if (!loop || playsUntouched(loop, rendition.bpm, rendition.semitones)) return;
      const job = jobs.get(key) ?? {
        rendition,
        steps: planStretch(loop, rendition.bpm, rendition.semitones),
      };
      jobs.set(key, job);
      if (job.steps) queue.push(job);
    });
    orderedAt = playhead;
  }

  function forgetLoop(loopId: string): void {
    loops.delete(loopId);
    dropJobs((rendition) => rendition.loopId === loopId);
  }

  return {
    send(command) {
      switch (command.type) {
        case 'setLiveLayers':
          return;
        case 'loadLoop':
          forgetLoop(command.loop.id);
          loops.set(command.loop.id, command.loop);
          break;
        case 'unloadLoop':
          forgetLoop(command.loopId);
          break;
        case 'setScore':
          score = command.score;
          break;
        case 'stop':
          tapped = new Set();
          break;
        case 'play':
        case 'startTake':
          command.padLoopIds?.forEach((loopId) => tapped.add(loopId));
          break;
        case 'tapPad':
          tapped.add(command.loopId);
          break;
        case 'startPreview':
          preview = command;
          break;
        case 'stopPreview':
          preview = null;
          break;
      }
      queue = [];
      orderedAt = null;
    },

    work() {
      const bar = Math.floor(status[Status.bar]);
      const bpm = status[Status.playing] === 1 ? status[Status.bpm] : null;
      if (orderedAt?.bar !== bar || orderedAt.bpm !== bpm) order({ bar, bpm });

      const [job] = queue;
      for (let search = 0; job?.steps && search < SEARCHES_PER_CALL; search++) {
        const step = job.steps.next();
        if (!step.done) continue;
        job.steps = null;
        queue.shift();
        deliver({ type: 'splices', ...job.rendition, plan: step.value });
      }
      return queue.length > 0;
    },
  };
}
