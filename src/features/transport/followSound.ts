import { Status } from '@/services/audio/engine/protocol';
import { previewProgress } from '../catalogue/previewProgress';
import { services } from '../runtime/services';
import { createHeardPosition } from './heardPosition';
import { laneLevels, masterLevel, playheadBar } from './liveValues';

/** Copies the engine's status into the live values, once a screen frame and only while something sounds. */
export function followSound(): void {
  const { audio } = services();
  let heardPosition = createHeardPosition();
  let following = false;

  function show(timeMs: number): void {
    const { status, state } = audio;
    const playing = state.transport === 'playing';
    if (playing && status[Status.playing] === 1) {
      playheadBar.set(
        heardPosition({ timeMs, bar: status[Status.bar], bpm: status[Status.bpm] }, audio.latencyMs),
      );
    } else if (!playing) {
      heardPosition = createHeardPosition();
      playheadBar.set(state.cueBar);
    }
    masterLevel.set(playing ? status[Status.masterLevel] : 0);
    laneLevels.forEach((level, lane) => level.set(playing ? status[Status.firstLaneLevel + lane] : 0));
    previewProgress.set(state.previewLoopId === null ? 0 : status[Status.previewProgress]);

    following = playing || state.previewLoopId !== null;
    if (following) requestAnimationFrame(show);
  }

  audio.subscribe(() => {
    if (!following) requestAnimationFrame(show);
    following = true;
  });
}
