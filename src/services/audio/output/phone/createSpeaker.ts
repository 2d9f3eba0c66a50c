import pLimit from 'p-limit';
import { collectGarbage } from '../../workers/phone/sharedMemory';
import { claimSound } from './claimSound';
import { keepOpen } from './keepOpen';
import { openSoundCard, type SoundCard } from './openSoundCard';
import type { Threads } from './startThreads';
import { watchClock, watchWorkers } from './watchdog';

/** Joins the pump to a sound card and parts them again. `onLost` says that the system has taken the sound. */
export function createSpeaker(currentThreads: () => Threads, onLost: () => void) {
  const cards = keepOpen(openSoundCard, collect);
  /** What ends each thing that listens or watches while the sound is on. */
  let watchers: (() => void)[] = [];
  // Each step waits on the system and on the pump, and must not meet another half done.
  const serially = pLimit(1);

  async function restPump(): Promise<void> {
    await currentThreads().ask('pump', { type: 'rest' });
    watchers.forEach((end) => end());
    watchers = [];
  }

  async function discard(): Promise<void> {
    await restPump();
    await cards.discard();
  }

  /** In this order, since the pump keeps what it was sent until this runtime has let go of the letter. */
  function collect(): void {
    collectGarbage();
    currentThreads().tell('pump', { type: 'collect' });
  }

  async function feed(card: SoundCard): Promise<void> {
    // The library's objects are not safe for two runtimes until each has used them once, so this one waits.
    await currentThreads().ask('pump', { type: 'feed', feed: card.feed });
    await card.play();
  }

  async function start(): Promise<void> {
    if (watchers.length > 0) return;
    try {
      watchers.push(watchWorkers(currentThreads()));
      watchers.push(await claimSound(onLost));
      const card = await cards.start(feed);
      watchers.push(watchClock(card.feed.context, onLost));
    } catch (cause) {
      await discard();
      throw new Error('The phone would not play sound. If you are in a call, end it and try again.', {
        cause,
      });
    }
  }

  async function stop(): Promise<void> {
    await restPump();
    await cards.current()?.pause();
  }

  return {
    start: () => serially(start),
    stop: () => serially(stop),
    /** Stops, and makes the next start open a new sound card: one that was interrupted may never play again. */
    discard: () => serially(discard),
  };
}
