import { fitsUntouched, type StretchPlan } from '../stretch/plan';
import { planStretch } from '../stretch/planStretch';
import { needsOf, type Playhead, type PreviewedLoop } from './needs';
import {
  Status,
  type LoopAudio,
  type LoopShape,
  type Planner,
  type Rendition,
  type SpliceMessage,
} from './protocol';
import { EMPTY_SCORE } from './score';

/** A few milliseconds on a phone. */
const SEARCHES_PER_CALL = 12;

interface Job {
  rendition: Rendition;
  loop: LoopAudio | LoopOutline;
  /** Null until it is begun, and once it is done. */
  steps: Generator<void, StretchPlan> | null;
  /** Whether the plan is with the engine. */
  done: boolean;
}

/** A loop whose samples are on another thread. */
export interface LoopOutline extends LoopShape {
  frames: number;
}

export interface BorrowingPlanner extends Planner {
  /** In place of `loadLoop`, where threads share no memory. */
  offer(loop: LoopOutline): void;
}

/**
 * Finds splices for the engine, off the audio thread. It hears the same commands, reads the playhead from the
 * status, and plans first what will be heard first. `borrow` gives an offered loop's samples, good until it is
 * asked for another, or null while they are on their way.
 */
export function createPlanner(
  status: Float64Array,
  deliver: (message: SpliceMessage) => void,
  borrow: (loop: LoopOutline) => LoopAudio | null = () => null,
): BorrowingPlanner {
  const loops = new Map<string, Job['loop']>();
  const jobs = new Map<string, Job>();
  let score = EMPTY_SCORE;
  let preview: PreviewedLoop | null = null;
  /** The pads that this run has used, among which are all that sound. */
  let tapped = new Set<string>();
  let queue: Job[] = [];
  /** Where the playhead was when the queue was ordered. Null when a command has made the order stale. */
  let orderedAt: Playhead | null = null;

  function dropJobs(unwanted: (rendition: Rendition, key: string) => boolean): void {
    jobs.forEach(({ rendition, done }, key) => {
      if (!unwanted(rendition, key)) return;
      jobs.delete(key);
      if (done) deliver({ type: 'splices', ...rendition, plan: null });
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
      if (!loop) return;
      const frames = 'pcm' in loop ? loop.pcm.length : loop.frames;
      if (fitsUntouched(loop.bars, frames, rendition.bpm, rendition.semitones)) return;
      const job = jobs.get(key) ?? { rendition, loop, steps: null, done: false };
      jobs.set(key, job);
      if (!job.done) queue.push(job);
    });
    orderedAt = playhead;
  }

  function forgetLoop(loopId: string): void {
    loops.delete(loopId);
    dropJobs((rendition) => rendition.loopId === loopId);
  }

  function samplesFor({ loop }: Job): LoopAudio | null {
    if ('pcm' in loop) return loop;
    // A job that was interrupted will start again, as its samples are about to go.
    jobs.forEach((other) => {
      if (other.loop !== loop) other.steps = null;
    });
    return borrow(loop);
  }

  return {
    offer(loop) {
      forgetLoop(loop.id);
      loops.set(loop.id, loop);
      orderedAt = null;
    },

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
      if (job && !job.steps) {
        const loop = samplesFor(job);
        if (!loop) return false;
        job.steps = planStretch(loop, job.rendition.bpm, job.rendition.semitones);
      }
      for (let search = 0; job?.steps && search < SEARCHES_PER_CALL; search++) {
        const step = job.steps.next();
        if (!step.done) continue;
        job.steps = null;
        job.done = true;
        queue.shift();
        deliver({ type: 'splices', ...job.rendition, plan: step.value });
      }
      return queue.length > 0;
    },
  };
}
