import { Status } from '@/services/core/engine/protocol';
import { previewProgress } from '../catalogue/preview';
import { onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';
import { createHeardPosition } from './heardPosition';
import { laneLevels, masterLevel, playheadBar } from './liveValues';

/** Every other frame at 60 a second, which is fast enough for a meter and halves its cost. */
const METER_PAUSE_MS = 25;

/** Copies the engine's status into the live values, once a screen frame and only while something sounds. */
export function followSound(): void {
  const { audio } = services();
  let heardPosition = createHeardPosition();
  let following = false;
  let meteredMs = 0;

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
    if (!playing || timeMs - meteredMs >= METER_PAUSE_MS) {
      meteredMs = timeMs;
      masterLevel.set(playing ? status[Status.masterLevel] : 0);
      laneLevels.forEach((level, lane) => level.set(playing ? status[Status.firstLaneLevel + lane] : 0));
    }
    previewProgress.set(state.previewLoopId === null ? 0 : status[Status.previewProgress]);

    following = playing || state.previewLoopId !== null;
    if (following) requestAnimationFrame(show);
  }

  function follow(): void {
    if (!following) requestAnimationFrame(show);
    following = true;
  }

  follow();
  onLaunchEnd(audio.subscribe(follow));
}
