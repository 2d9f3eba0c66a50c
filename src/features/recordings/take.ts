import { v4 as uuid } from 'uuid';
import { showNotice } from '@/components/notices';
import { MAX_TAKE_MS, MIN_FREE_BYTES } from '@/config/limits';
import type { TakeEnd } from '@/services/audio/output/AudioSession';
import { distinctTitle } from '@/services/core/remix/defaultTitle';
import { loopIdsOf } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { takeUri } from '@/services/files/takePaths';
import { useOpenRemix } from '../remix/openRemix';
import { launchStore } from '../runtime/launchState';
import { services } from '../runtime/services';
import { keepPerformance } from './performances';
import { everyRecording, recordings, unsealedRecording, type Recording } from './recordings';
import { lacksRoom, NO_SPACE_MESSAGE, watchRoom } from './room';
import { sealTake, whileWriting } from './sealTake';

const END_MESSAGES: Record<TakeEnd, string | null> = {
  memory:
    'Memory is low, so recording stopped. Everything up to then is here. Remove some loops before you record again.',
  asked: null,
  longest: `A recording lasts ${MAX_TAKE_MS / 60_000} minutes at most, so recording stopped. All of it is here.`,
  interrupted: 'The sound was interrupted, so recording stopped. Everything up to then is here.',
  storage: 'Storage is nearly full, so recording stopped. Everything up to then is here.',
};

/** True from the press on Record until the take's file is closed. */
export const useTakeUnderWay = launchStore<boolean>(() => false);

/** The take that Review should open for. */
export const useEndedTake = launchStore<{ recordingId: string | null }>(() => ({ recordingId: null }));

export function newRecording(remix: Remix): Recording {
  const id = uuid();
  const title = distinctTitle(remix.title, ' recording', new Set(everyRecording().map((each) => each.title)));
  return unsealedRecording({ id, remixId: remix.id, title, fileUri: takeUri(id) });
}

async function recordWhileSpaceLasts(fileUri: string): Promise<TakeEnd> {
  const { audio } = services();
  let [running, outOfSpace] = [true, false];
  const stopWatching = watchRoom(() => {
    outOfSpace = true;
    if (running) audio.stop();
  });
  const performance = keepPerformance(fileUri);
  const end = await audio.record(fileUri, performance.add).finally(() => {
    running = false;
    stopWatching();
    return performance.written();
  });
  return outOfSpace ? 'storage' : end;
}

async function recordTake(recording: Recording): Promise<void> {
  // Stored now, so that a take which is cut off keeps its title and its remix.
  void recordings.put(recording.id, recording);
  const message = await recordWhileSpaceLasts(recording.fileUri).then(
    (end) => END_MESSAGES[end],
    (error: Error) => `Recording failed. ${error.message}`,
  );
  useTakeUnderWay.setState(false);
  await sealTake(recording, (hasSound) => {
    if (!hasSound) return showNotice('Recording stopped before any sound was kept. Try again.');
    useEndedTake.setState({ recordingId: recording.id });
    if (message) showNotice(message);
  });
}

async function startTake(): Promise<void> {
  const { remix } = useOpenRemix.getState();
  if (!remix || loopIdsOf(remix).size === 0) return showNotice('Add a loop first, then record.');
  useTakeUnderWay.setState(true);
  if (await lacksRoom(MIN_FREE_BYTES)) {
    useTakeUnderWay.setState(false);
    return showNotice(NO_SPACE_MESSAGE);
  }
  const { audio, device } = services();
  device.haptic('record');
  if (audio.state.transport === 'stopped' && audio.startBar > 0) showNotice(`From bar ${audio.startBar + 1}`);
  const recording = newRecording(remix);
  await whileWriting(recording.id, () => recordTake(recording));
}

/** Starts a take, or asks the one that runs to end on a bar line. */
export function pressRecord(): void {
  const { audio, device } = services();
  if (!useTakeUnderWay.getState()) return void startTake();
  if (audio.state.take !== 'recording') return;
  device.haptic('record');
  audio.finishTake();
}
