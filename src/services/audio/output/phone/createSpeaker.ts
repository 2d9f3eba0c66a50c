import pLimit from 'p-limit';
import { claimSound } from './claimSound';
import { openSoundCard, type SoundCard } from './openSoundCard';
import type { Threads } from './startThreads';
import { watchClock, watchWorkers } from './watchdog';

/** Joins the pump to a sound card and parts them again. `onLost` says that the system has taken the sound. */
export function createSpeaker(currentThreads: () => Threads, onLost: () => void) {
  let card: SoundCard | null = null;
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
    const broken = card;
    card = null;
    await broken?.close();
  }

  async function start(): Promise<void> {
    if (watchers.length > 0) return;
    const threads = currentThreads();
    try {
      watchers.push(watchWorkers(threads));
      watchers.push(await claimSound(onLost));
      card ??= openSoundCard();
      // The library's objects are not safe for two runtimes until each has used them once, so this one waits.
      await threads.ask('pump', { type: 'feed', feed: card.feed });
      await card.play();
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
    await card?.pause();
  }

  return {
    start: () => serially(start),
    stop: () => serially(stop),
    /** Stops, and makes the next start open a new sound card: one that was interrupted may never play again. */
    discard: () => serially(discard),
  };
}
