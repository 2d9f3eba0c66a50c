import { fileAt } from '../../files/browser/browserDisk';
import { playerFrom, type Player } from './Player';

export function createPlayer(): Player {
  // One element for good: Safari lets it play without a fresh tap once it has played after one.
  const element = new Audio();

  return playerFrom(async (fileUri, fromMs, end) => {
    URL.revokeObjectURL(element.src);
    element.src = URL.createObjectURL(await fileAt(fileUri));
    element.volume = 1;
    element.currentTime = fromMs / 1000;
    // The browser also pauses the element itself: for a call, or when headphones come out.
    element.onpause = () => end(element.ended ? 'finished' : 'interrupted');
    element.onerror = () => end('failed');
    await element.play();
    return {
      positionMs: () => element.currentTime * 1000,
      setVolume: (volume) => void (element.volume = volume),
      close() {
        element.onpause = element.onerror = null;
        element.pause();
      },
    };
  });
}
