import type { Pcm } from '../../../core/dsp/pcm';
import type { LoopOutline } from '../../../core/engine/createPlanner';
import { STATUS_LENGTH, type Command, type LoopAudio } from '../../../core/engine/protocol';
import type { LoopPiece, ToPlanner } from './threads';

/** 1 MB, which the audio thread copies in a small part of one callback. */
const PIECE_FRAMES = 2 ** 18;

/** Copies one of the engine's loops at a time, piece by piece, over the last. */
function createBorrower(engine: MessagePort, onArrival: () => void) {
  let room = new Int32Array(0);
  /** Null while it is with the engine. */
  let carrier: Pcm | null = new Int32Array(PIECE_FRAMES);
  let loan: { outline: LoopOutline; loop: LoopAudio; asked: boolean; whole: boolean } | null = null;

  function ask(fromFrame: number): void {
    if (!loan || !carrier) return;
    const piece: LoopPiece = { type: 'piece', loopId: loan.loop.id, fromFrame, pcm: carrier };
    engine.postMessage(piece, [carrier.buffer]);
    carrier = null;
    loan.asked = true;
  }

  return {
    borrow(outline: LoopOutline): LoopAudio | null {
      if (loan?.outline === outline) return loan.whole ? loan.loop : null;
      const { frames, ...shape } = outline;
      if (room.length < frames) room = new Int32Array(frames);
      loan = { outline, loop: { ...shape, pcm: room.subarray(0, frames) }, asked: false, whole: false };
      ask(0);
      return null;
    },

    receive({ fromFrame, pcm }: LoopPiece): void {
      carrier = pcm;
      // The piece was for a loop that has since given way to this one.
      if (!loan?.asked) return ask(0);
      const { frames } = loan.outline;
      loan.loop.pcm.set(pcm.subarray(0, frames - fromFrame), fromFrame);
      if (fromFrame + PIECE_FRAMES < frames) return ask(fromFrame + PIECE_FRAMES);
      loan.whole = true;
      onArrival();
    },
  };
}

/** Finds splices ahead of the playhead, and sends them straight to the audio thread. Gives the way in for commands. */
export function hostPlanner(engine: MessagePort): (command: Command) => void {
  const status = new Float64Array(STATUS_LENGTH);
  const borrower = createBorrower(engine, wake);
  const planner = RemixEngine.createPlanner(
    status,
    (splices) => engine.postMessage(splices),
    borrower.borrow,
  );

  // A message to itself lets new commands in between steps, without a timer's 4 ms wait.
  const { port1: alarm, port2: woken } = new MessageChannel();
  let working = false;
  woken.onmessage = () => {
    working = false;
    if (planner.work()) wake();
  };

  function wake(): void {
    if (!working) alarm.postMessage(null);
    working = true;
  }

  engine.onmessage = ({ data: message }: MessageEvent<ToPlanner>) => {
    if (message.type === 'piece') return borrower.receive(message);
    if (message.type === 'status') status.set(message.status);
    else if (message.type === 'offerLoop') planner.offer(message.loop);
    else planner.send(message);
    wake();
  };

  return (command) => {
    planner.send(command);
    wake();
  };
}
