import { RIGHT_BIAS } from '../../../core/dsp/pcm';
import type { RenderedPiece } from '../../../core/engine/createTakeRenderer';
import type { EngineMemory } from '../../../core/engine/protocol';
import type { TakeChunk, TakeEncoder } from '../../../core/engine/takeEncoder';
import { commandOf, type Job, type Links, type ToHelper } from './messages';
import { viewLoop, viewPcm, type SharedLoop, type SharedSamples } from './sharedMemory';

/** The library's decoder divides each sample by this, so multiplying gives the exact integer back. */
const DECODER_SCALE = 32768;

function convert(decoded: SharedSamples, channels: number, loop: SharedLoop): void {
  const left = decoded.getChannelData(0);
  const right = decoded.getChannelData(channels - 1);
  const pcm = viewPcm(loop);
  for (let frame = 0, frames = pcm.length; frame < frames; frame += 1)
    pcm[frame] = (left[frame] * 0x10000 + right[frame]) * DECODER_SCALE + RIGHT_BIAS;
}

/** Everything that would starve the pump or freeze the screen: converting loops, finding splices, encoding and rendering. */
export function createHelper(memory: EngineMemory, { toMain, toPeer }: Links): Job<ToHelper> {
  const planner = RemixEngine.createPlanner(memory.status, (splices) =>
    toPeer({ type: 'splices', json: JSON.stringify(splices) }),
  );
  let encoder: TakeEncoder | null = null;
  let nextPiece: (() => RenderedPiece) | null = null;

  function encode(nextChunk: () => TakeChunk | null | undefined): void {
    try {
      for (let chunk = nextChunk(); chunk; chunk = nextChunk()) toMain({ type: 'takeChunk', chunk });
    } catch (error) {
      encoder = null;
      toMain({ type: 'takeFailed', message: (error as Error).message });
    }
  }

  /** A view would take all of the renderer's buffer along. */
  function sendPiece(piece: RenderedPiece): void {
    const chunk = { ...piece.chunk, bytes: piece.chunk.bytes.slice() };
    toMain({ type: 'renderedPiece', piece: { ...piece, chunk } });
  }

  return {
    receive(message) {
      switch (message.type) {
        case 'convert':
          return convert(message.decoded, message.channels, message.loop);
        case 'takeStarted':
          encoder = RemixEngine.createTakeEncoder(memory.takeRing);
          return;
        case 'progress':
          return encode(() => encoder?.drain(message.takeFrames));
        case 'closeTake':
          encode(() => encoder?.finish(message.frames));
          encoder = null;
          return;
        case 'openRendering':
          nextPiece = RemixEngine.createTakeRenderer(
            JSON.parse(message.scoreJson),
            message.loops.map(viewLoop),
          );
          return;
        case 'renderPiece':
          if (nextPiece) sendPiece(nextPiece());
          return;
        case 'closeRendering':
          nextPiece = null;
          return;
        default:
          planner.send(commandOf(message));
      }
    },
    work: () => (planner.work() ? 0 : null),
  };
}
