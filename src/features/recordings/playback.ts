import { makeMutable } from 'react-native-reanimated';
import { showNotice } from '@/components/notices';
import { clamp } from '@/config/clamp';
import type { PlayerEnd } from '@/services/audio/player/Player';
import { fadeAt } from '@/services/export/excerpt';
import { launchStore, onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';
import { recordings, type Recording } from './recordings';
import { useTakeUnderWay } from './take';
import { excerptOf } from './trimmedSound';

interface PlaybackState {
  /** The recording that plays, or is paused part way. */
  recordingId: string | null;
  playing: boolean;
  /** In whole seconds, so that text which shows it is drawn once a second. */
  elapsedS: number;
}

const TRIM_CHECK_MS = 15;

const AT_REST: PlaybackState = { recordingId: null, playing: false, elapsedS: 0 };

export const usePlayback = launchStore<PlaybackState>(() => AT_REST);

/** Moves on every screen frame. */
export const playbackMs = makeMutable(0);

let placeMs = 0;
let frameRequest = 0;
/** A timer, as a tab that is out of sight plays on but gets no screen frames. */
let trimWatch: ReturnType<typeof setInterval> | undefined;

function moveTo(positionMs: number): void {
  placeMs = positionMs;
  playbackMs.set(positionMs);
  const elapsedS = Math.floor(positionMs / 1000);
  if (elapsedS !== usePlayback.getState().elapsedS) usePlayback.setState({ elapsedS });
}

/** The whole file is what plays, so that a change of trim or fade is heard at once. */
function keepToTrim(): void {
  const { player } = services();
  const recording = recordings.get(usePlayback.getState().recordingId ?? '');
  if (!recording) return;
  const excerpt = excerptOf(recording);
  if (excerpt.endMs < recording.durationMs && player.positionMs >= excerpt.endMs) return rewindPlayback();
  player.setVolume(fadeAt(excerpt, player.positionMs));
}

function follow(): void {
  moveTo(services().player.positionMs);
  frameRequest = requestAnimationFrame(follow);
}

export function pausePlayback(): void {
  if (!usePlayback.getState().playing) return;
  cancelAnimationFrame(frameRequest);
  clearInterval(trimWatch);
  moveTo(services().player.positionMs);
  services().player.stop();
  services().device.keepAwake(false);
  usePlayback.setState({ playing: false });
}

export function rewindPlayback(): void {
  pausePlayback();
  moveTo(0);
  usePlayback.setState(AT_REST);
}

/** Stops whatever else the app is sounding, unless it is being recorded. */
export function silenceOthers(): void {
  const { audio } = services();
  pausePlayback();
  if (audio.state.transport !== 'stopped' && !useTakeUnderWay.getState()) audio.stop();
  if (audio.state.previewLoopId !== null) audio.stopPreview();
}

function play({ id, fileUri, title }: Recording, fromMs: number): void {
  const { device, player } = services();
  if (useTakeUnderWay.getState()) return showNotice('Finish the recording that is under way first.');
  silenceOthers();
  player.play(fileUri, fromMs, (end: PlayerEnd) => {
    if (end === 'interrupted') return pausePlayback();
    rewindPlayback();
    if (end === 'failed')
      showNotice(`“${title}” could not be played. Its file may be missing, or another app has the sound.`);
  });
  // A phone that locks its screen stops the sound.
  device.keepAwake(true);
  usePlayback.setState({ recordingId: id, playing: true });
  trimWatch = setInterval(keepToTrim, TRIM_CHECK_MS);
  follow();
}

export function togglePlayback(recording: Recording): void {
  const { recordingId, playing } = usePlayback.getState();
  const { startMs, endMs } = excerptOf(recording);
  if (recordingId !== recording.id) return play(recording, startMs);
  if (playing) return pausePlayback();
  play(recording, placeMs >= startMs && placeMs < endMs ? placeMs : startMs);
}

/** Goes on playing from there if this recording was playing, and otherwise waits there. */
export function seekPlayback(recording: Recording, positionMs: number): void {
  const { recordingId, playing } = usePlayback.getState();
  const { startMs, endMs } = excerptOf(recording);
  const toMs = clamp(positionMs, startMs, endMs);
  if (playing && recordingId === recording.id && toMs < endMs) return play(recording, toMs);
  pausePlayback();
  usePlayback.setState({ recordingId: recording.id });
  moveTo(toMs);
}

/** Gives way to the Studio and to previews, and lets go of a recording that is deleted. */
export function startPlayback(): void {
  const { audio } = services();
  moveTo(0);
  onLaunchEnd(() => clearInterval(trimWatch));
  onLaunchEnd(
    audio.subscribe(({ transport, previewLoopId }, before) => {
      const songStarts = transport !== 'stopped' && before.transport === 'stopped';
      const previewStarts = previewLoopId !== null && previewLoopId !== before.previewLoopId;
      if (songStarts || previewStarts) pausePlayback();
    }),
  );
  recordings.useRecords.subscribe((all) => {
    const { recordingId } = usePlayback.getState();
    if (recordingId !== null && !all.has(recordingId)) rewindPlayback();
  });
}
