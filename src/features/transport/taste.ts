import { showNotice } from '@/components/notices';
import { SONG_BARS } from '@/config/limits';
import type { Track } from '@/services/core/pack/format';
import { clipEndBar, clipsOf } from '@/services/core/remix/extent';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { starterOf } from '@/services/core/remix/starter';
import { launchStore, onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';

const TASTE_BARS = 8;

/** The track's drop, while the engine plays it in place of the open remix. `cueBar` is that remix's place. */
export const useTaste = launchStore<{ taste: { trackId: string; remix: Remix; cueBar: number } | null }>(
  () => ({ taste: null }),
);

/** The fullest bar of the track's starter, held for a phrase. */
function dropOf(track: Track): Remix {
  const starter = createRemix(starterOf(track));
  const effects = new Set(track.loops.filter(({ partType }) => partType === 'fx').map(({ id }) => id));
  const clips = clipsOf(starter).filter(({ loopId }) => !effects.has(loopId));
  const fullest = Array.from({ length: SONG_BARS }, (_, bar) =>
    clips.filter((clip) => clip.startBar <= bar && bar < clipEndBar(clip)),
  ).reduce((most, sounding) => (sounding.length > most.length ? sounding : most));
  const heard = fullest.length > 0 ? fullest : clipsOf(starter).slice(0, 1);
  return createRemix({
    bpm: starter.bpm,
    looping: false,
    lanes: starter.lanes.map((lane) => ({
      ...lane,
      clips: lane.clips
        .filter((clip) => heard.includes(clip))
        .map((clip) => ({ ...clip, startBar: 0, bars: TASTE_BARS, offsetBars: 0 })),
    })),
  });
}

export function stopTaste(): void {
  const { audio } = services();
  const { taste } = useTaste.getState();
  if (!taste) return;
  useTaste.setState({ taste: null });
  audio.seek(taste.cueBar);
}

export function toggleTaste(track: Track): void {
  const { audio } = services();
  if (audio.state.take !== 'none') return showNotice('Finish the recording first.');
  const wasPlaying = useTaste.getState().taste?.trackId === track.id;
  stopTaste();
  if (wasPlaying) return;
  audio.stop();
  useTaste.setState({ taste: { trackId: track.id, remix: dropOf(track), cueBar: audio.state.cueBar } });
  void audio.play();
}

/** Gives the engine back to the open remix when a taste has run out or was stopped from elsewhere. */
export function endTastesWithTheirSound(): void {
  const { audio } = services();
  onLaunchEnd(
    audio.subscribe(({ transport }, before) => {
      if (transport === 'stopped' && before.transport !== 'stopped') stopTaste();
    }),
  );
}
