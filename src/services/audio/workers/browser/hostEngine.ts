import {
  Status,
  STATUS_LENGTH,
  TAKE_RING_FRAMES,
  type Command,
  type EngineEvent,
  type LoopAudio,
  type RunId,
  type SpliceMessage,
} from '../../../core/engine/protocol';
import type { LoopPiece, TakePiece, ToPage, ToPlanner } from './threads';

/** About 11 ms, so that every screen frame finds a fresh status. */
const REPORT_FRAMES = 512;
const REPORTS_PER_PLANNER_REPORT = 8;

/** The engine on the audio thread. It feeds the planner and the take's worker itself, so a busy page delays neither. */
export function hostEngine(page: MessagePort, planner: MessagePort) {
  const status = new Float64Array(STATUS_LENGTH);
  const takeRing = new Int16Array(TAKE_RING_FRAMES * 2);
  const engine = RemixEngine.createEngine({ status, takeRing }, onEvent);
  const loops = new Map<string, LoopAudio>();
  /** A take may begin some blocks after its command, which brought the port to its worker. */
  const takePorts = new Map<RunId, MessagePort>();
  let take: { port: MessagePort; sentFrames: number } | null = null;
  let unreportedFrames = 0;
  let reports = 0;

  // Posting copies a message, so these serve for good and the thread makes no garbage.
  const toPage: ToPage = { status };
  const toPlanner: ToPlanner = { type: 'status', status };
  const takePiece: TakePiece = { frames: 0, samples: new Int16Array(REPORT_FRAMES * 2) };

  function sendTake(takeFrames: number): void {
    while (take && take.sentFrames < takeFrames) {
      takePiece.frames = Math.min(REPORT_FRAMES, takeFrames - take.sentFrames);
      for (let i = 0, from = take.sentFrames * 2; i < takePiece.frames * 2; i++)
        takePiece.samples[i] = takeRing[(from + i) % takeRing.length];
      take.port.postMessage(takePiece);
      take.sentFrames += takePiece.frames;
    }
  }

  /** The take goes first, so that the page never counts frames which are not on their way to the file. */
  function report(message: ToPage = toPage): void {
    sendTake(status[Status.takeFrames]);
    page.postMessage(message);
  }

  function onEvent(event: EngineEvent): void {
    if (event.type === 'takeStarted') {
      const port = takePorts.get(event.run);
      takePorts.delete(event.run);
      take = port ? { port, sentFrames: 0 } : null;
    } else if (event.type === 'takeEnded') {
      sendTake(event.frames);
      take = null;
    }
    report({ status, event });
  }

  const tellPlanner = (message: ToPlanner) => planner.postMessage(message);

  function free(loopId: string): void {
    const loop = loops.get(loopId);
    if (!loop) return;
    engine.send({ type: 'unloadLoop', loopId });
    loops.delete(loopId);
    tellPlanner({ type: 'unloadLoop', loopId });
    const freed = loop.pcm.buffer;
    page.postMessage({ freed } satisfies ToPage, [freed]);
  }

  function hold(loop: LoopAudio): void {
    free(loop.id);
    engine.send({ type: 'loadLoop', loop });
    loops.set(loop.id, loop);
    const { pcm, ...shape } = loop;
    tellPlanner({ type: 'offerLoop', loop: { ...shape, frames: pcm.length } });
  }

  function lend(piece: LoopPiece): void {
    const { loopId, fromFrame, pcm } = piece;
    const loop = loops.get(loopId);
    if (loop) pcm.set(loop.pcm.subarray(fromFrame, fromFrame + pcm.length));
    planner.postMessage(piece, [pcm.buffer]);
  }

  page.onmessage = ({ data: command, ports: [takePort] }: MessageEvent<Command>) => {
    if (command.type === 'startTake' && takePort) takePorts.set(command.run, takePort);
    if (command.type === 'loadLoop') hold(command.loop);
    else if (command.type === 'unloadLoop') free(command.loopId);
    else engine.send(command);
    // Effects move with every screen frame, and change nothing in the status.
    if (command.type === 'setLiveLayers') return;
    report();
    tellPlanner(toPlanner);
  };
  planner.onmessage = ({ data }: MessageEvent<LoopPiece | SpliceMessage>) =>
    data.type === 'piece' ? lend(data) : engine.send(data);

  return {
    render(left: Float32Array, right: Float32Array): void {
      engine.render(left, right);
      unreportedFrames += left.length;
      if (unreportedFrames < REPORT_FRAMES) return;
      unreportedFrames = 0;
      report();
      if (++reports % REPORTS_PER_PLANNER_REPORT === 0) tellPlanner(toPlanner);
    },
  };
}
