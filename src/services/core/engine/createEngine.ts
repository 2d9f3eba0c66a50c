import { BLOCK_FRAMES, type Stereo } from '../dsp/block';
import { BlockEngine } from './BlockEngine';
import {
  Status,
  type Command,
  type Engine,
  type EngineEvent,
  type EngineMemory,
  type SpliceMessage,
} from './protocol';

/** Puts the engine's fixed blocks behind buffers of any length, and holds each message until its frame. */
export function createEngine(memory: EngineMemory, emit: (event: EngineEvent) => void): Engine {
  const blocks = new BlockEngine(memory, emit);
  const block: Stereo<Float32Array> = {
    left: new Float32Array(BLOCK_FRAMES),
    right: new Float32Array(BLOCK_FRAMES),
  };
  const hostBlock = { ...block };
  /** By frame, and within a frame by arrival. */
  const scheduled: { message: Command | SpliceMessage; atFrame: number }[] = [];
  let deliveredFrames = 0;

  function obeyDue(): void {
    while (scheduled.length > 0 && scheduled[0].atFrame <= blocks.frame) {
      const { message } = scheduled[0];
      scheduled.shift();
      blocks.obey(message);
    }
  }

  /** Browsers ask for one block at a time. */
  function renderInPlace(left: Float32Array, right: Float32Array): void {
    hostBlock.left = left;
    hostBlock.right = right;
    blocks.renderBlock(hostBlock);
    obeyDue();
    deliveredFrames += BLOCK_FRAMES;
  }

  function renderInPieces(left: Float32Array, right: Float32Array): void {
    for (let written = 0; written < left.length;) {
      const read = deliveredFrames % BLOCK_FRAMES;
      if (read === 0) {
        blocks.renderBlock(block);
        obeyDue();
      }
      const frames = Math.min(BLOCK_FRAMES - read, left.length - written);
      if (frames === BLOCK_FRAMES) {
        left.set(block.left, written);
        right.set(block.right, written);
      } else {
        for (let i = 0; i < frames; i++) {
          left[written + i] = block.left[read + i];
          right[written + i] = block.right[read + i];
        }
      }
      written += frames;
      deliveredFrames += frames;
    }
  }

  return {
    send(message, atFrame = blocks.frame) {
      if (scheduled.length === 0 && atFrame <= blocks.frame) return blocks.obey(message);
      let index = scheduled.length;
      while (index > 0 && scheduled[index - 1].atFrame > atFrame) index--;
      scheduled.splice(index, 0, { message, atFrame });
      obeyDue();
    },

    render(left, right) {
      if (left.length === BLOCK_FRAMES && deliveredFrames === blocks.frame) renderInPlace(left, right);
      else renderInPieces(left, right);
      blocks.writeStatus();
      memory.status[Status.frame] = deliveredFrames;
    },
  };
}
