import { SAMPLE_RATE } from '@/config/limits';
import { Status, type EngineMemory } from '../../../core/engine/protocol';
import { BurstMeter } from './BurstMeter';
import { commandOf, type Feed, type Job, type Links, type ToPump } from './messages';

export const PUMP_BLOCK_FRAMES = 256;
const TOP_UP_MS = 4;
const FADE_OUT_BLOCKS = 4;
/** The helper hears of progress about twelve times a second. */
const PROGRESS_FRAMES = 16 * PUMP_BLOCK_FRAMES;

/** Runs the engine just far enough ahead of the sound card to keep the library's queue at its depth. */
export function createPump(memory: EngineMemory, { toMain, toPeer }: Links): Job<ToPump> {
  const engine = RemixEngine.createEngine(memory, (event) => {
    if (event.type === 'takeStarted') toPeer({ type: 'takeStarted' });
    toMain({ type: 'engineEvent', event });
  });
  let output: { feed: Feed; left: Float32Array; right: Float32Array } | null = null;
  const bursts = new BurstMeter();
  let depthFrames = 0;
  let leastDepthFrames = 0;
  /** The frame, by the sound card's clock, at which the queue will run dry. */
  let queuedUntil = 0;
  let renderedFrames = 0;

  /** A whole burst, and the block by which a top-up may fall short. */
  function fitDepthTo(playedFrames: number): void {
    bursts.see(playedFrames);
    const frames = (Math.ceil(bursts.frames / PUMP_BLOCK_FRAMES) + 1) * PUMP_BLOCK_FRAMES;
    if (frames !== leastDepthFrames) toMain({ type: 'leastDepth', frames });
    leastDepthFrames = frames;
  }

  function topUp(): void {
    if (!output) return;
    const { feed, left, right } = output;
    const playedFrames = () => Math.round(feed.context.currentTime * SAMPLE_RATE);
    fitDepthTo(playedFrames());
    // The goal is fixed first, so that a phone too slow to keep up still gets to read its messages.
    const goal = playedFrames() + Math.max(depthFrames, leastDepthFrames);
    while (queuedUntil + PUMP_BLOCK_FRAMES <= goal) {
      engine.render(left, right);
      // After an underrun the queue starts again from now. The song is late, but loses nothing.
      queuedUntil = Math.max(queuedUntil, playedFrames()) + PUMP_BLOCK_FRAMES;
      feed.enqueueBuffer(feed.block.buffer);
      renderedFrames += PUMP_BLOCK_FRAMES;
      // A message and not a shared count: without Atomics, only a message is sure to arrive after the samples.
      if (renderedFrames % PROGRESS_FRAMES === 0)
        toPeer({ type: 'progress', takeFrames: memory.status[Status.takeFrames] });
    }
  }

  function rest(): void {
    if (!output) return;
    // An interrupted engine has yet to fade out. Left until the next Play, that would be heard as a click.
    for (let block = 0; block < FADE_OUT_BLOCKS; block++) engine.render(output.left, output.right);
    output = null;
  }

  return {
    receive(message) {
      switch (message.type) {
        case 'splices':
          return engine.send(JSON.parse(message.json));
        case 'setDepth':
          depthFrames = message.frames;
          return;
        case 'feed': {
          const { feed } = message;
          output = { feed, left: feed.block.getChannelData(0), right: feed.block.getChannelData(1) };
          queuedUntil = 0;
          return topUp();
        }
        case 'rest':
          return rest();
        default:
          engine.send(commandOf(message));
      }
    },
    work() {
      topUp();
      return output ? TOP_UP_MS : null;
    },
  };
}
