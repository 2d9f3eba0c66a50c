import { useEffect } from 'react';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import { useAbout } from '../accounts/about';
import { Awaiting } from '../accounts/Awaiting';
import { failureMessage } from '../accounts/failureMessage';
import type { Recording } from '../recordings/recordings';
import { failureOf } from '../uploads/uploadJob';
import { NOT_SENT } from '../uploads/uploadState';
import { ListenLinkForm } from './ListenLinkForm';
import { noteShare, shareOf, type ShareTarget, type Slot } from './shares';
import { ShareSteps } from './ShareSteps';
import { SoundCloudForm } from './SoundCloudForm';

/** Sends a recording to wherever our server says: SoundCloud for an Upload if it is set up, else a listen page. */
export function HostedShare({ recording, target }: { recording: Recording; target: ShareTarget }) {
  const query = useAbout();
  const { about, error, isFetchedAfterMount } = query;
  const soundCloud = target === 'audioService' && about?.accounts ? about.soundCloud : null;
  const destination = soundCloud ? 'soundCloud' : 'listenLink';
  const recordingId = recording.id;
  const slot: Slot = { recordingId, target, destination };

  const unreachable =
    error && isFetchedAfterMount && about?.accounts !== false ? failureMessage(error) : null;
  // Pressing Upload with no network fails there and then, not after a form has been filled in.
  // Share only offers a choice, so nothing has failed until one is made.
  useEffect(() => {
    if (!unreachable || target !== 'audioService') return;
    const upload = shareOf({ recordingId, target, destination })?.upload ?? NOT_SENT;
    if (upload.status !== 'pending' && upload.status !== 'failed') return;
    noteShare(
      { recordingId, target, destination },
      { upload: { ...upload, status: 'failed', failure: failureOf(error) } },
    );
  }, [unreachable, error, recordingId, target, destination]);

  function form() {
    if (!about) return <Awaiting query={query} />;
    if (soundCloud) return <SoundCloudForm recording={recording} slot={slot} app={soundCloud} />;
    if (about.accounts) {
      return (
        <ListenLinkForm recording={recording} slot={slot} hosting={about.hosting} unreachable={unreachable} />
      );
    }
    return (
      <Text color={colors.muted}>
        This copy of the app has no server to upload to. Share posts to Mastodon without one, and Save or send
        file gives you the recording itself.
      </Text>
    );
  }

  return (
    <ShareSteps slot={slot} recording={recording}>
      {form()}
    </ShareSteps>
  );
}
