import pLimit from 'p-limit';

/** Why a take stopped playing without being told to. */
export type PlayerEnd = 'finished' | 'interrupted' | 'failed';

/** Streams one take at a time from its file, which is never read whole. */
export interface Player {
  readonly positionMs: number;
  /** Replaces whatever plays. `onEnd` is not called once `stop` or another `play` has been. */
  play(fileUri: string, fromMs: number, onEnd: (end: PlayerEnd) => void): void;
  /** Of what sounds now, from 0 to 1. Safari on iPhones ignores it. */
  setVolume(volume: number): void;
  stop(): void;
}

interface Sounding {
  positionMs(): number;
  setVolume(volume: number): void;
  close(): Promise<void> | void;
}

/** What each platform gives: it starts a file, and resolves once that sounds. */
export type Stream = (fileUri: string, fromMs: number, end: (why: PlayerEnd) => void) => Promise<Sounding>;

export function playerFrom(stream: Stream): Player {
  let wanted: { positionMs: () => number } | null = null;
  let sounding: Sounding | null = null;
  // Streams open and close in turn, so that quick taps never leave two sounding.
  const serially = pLimit(1);

  function stop(): void {
    wanted = null;
    void serially(async () => {
      const closing = sounding;
      sounding = null;
      await closing?.close();
    });
  }

  return {
    get positionMs() {
      return wanted?.positionMs() ?? 0;
    },
    play(fileUri, fromMs, onEnd) {
      stop();
      const request = (wanted = { positionMs: () => fromMs });
      function end(why: PlayerEnd): void {
        if (wanted !== request) return;
        onEnd(why);
        if (wanted === request) stop();
      }
      serially(async () => {
        if (wanted !== request) return;
        sounding = await stream(fileUri, fromMs, end);
        request.positionMs = sounding.positionMs;
      }).catch(() => end('failed'));
    },
    setVolume: (volume) => sounding?.setVolume(volume),
    stop,
  };
}
