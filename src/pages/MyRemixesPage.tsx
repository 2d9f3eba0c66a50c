import { useFocusEffect } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow, RowButton } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Sections } from '@/components/Sections';
import type { TabPageProps } from '@/config/routes';
import { space, TWO_COLUMN_WIDTH, WIDE_WINDOW } from '@/config/theme';
import { KeepingWarning } from '@/features/backup/KeepingWarning';
import { EnterContestSheet } from '@/features/contest/entering/EnterContestSheet';
import { EnteredStatus } from '@/features/contest/results/EnteredStatus';
import { ShareRemixButton } from '@/features/links/ShareRemixButton';
import { pausePlayback } from '@/features/recordings/playback';
import { detachRecordings } from '@/features/recordings/recordingActions';
import { useRecording } from '@/features/recordings/recordings';
import { useRecordingsSection } from '@/features/recordings/useRecordingsSection';
import { startNewRemix } from '@/features/remix/newRemix';
import { useRemixesSection } from '@/features/remix/saved/useRemixesSection';
import { StorageWarnings } from '@/features/runtime/StorageWarnings';
import { ShareSheet } from '@/features/sharing/ShareSheet';
import { ShareStatus } from '@/features/sharing/ShareStatus';

const WAYS_OUT = [
  { target: 'social', label: 'Share', icon: Share2 },
  { target: 'audioService', label: 'Upload', icon: CloudUpload },
  { target: 'contest', label: 'Enter contest', icon: Trophy },
] as const;

interface Sending {
  recordingId: string;
  target: (typeof WAYS_OUT)[number]['target'];
}

function SendingSheet({ recordingId, target, onClose }: Sending & { onClose: () => void }) {
  const recording = useRecording(recordingId);
  if (!recording) return null;
  if (target === 'contest') return <EnterContestSheet recording={recording} onClose={onClose} />;
  return <ShareSheet recording={recording} target={target} onClose={onClose} />;
}

export function MyRemixesPage({ navigation }: TabPageProps<'MyRemixes'>) {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const toStudio = () => navigation.navigate('Studio');
  const remixes = useRemixesSection({
    brief: !wide,
    onOpened: toStudio,
    onDeleting: detachRecordings,
    renderButton: (remix) => <ShareRemixButton remix={remix} />,
  });
  const [sending, setSending] = useState<Sending | null>(null);
  const recordings = useRecordingsSection({
    onTrim: (recordingId) => navigation.navigate('RecordingReview', { recordingId }),
    onOpenedAsRemix: toStudio,
    renderStatus: (recordingId) => (
      <>
        <ShareStatus recordingId={recordingId} />
        <EnteredStatus recordingId={recordingId} />
      </>
    ),
    renderButtons: (recordingId) => (
      <ButtonRow>
        {WAYS_OUT.map(({ target, ...button }) => (
          <RowButton key={target} {...button} onPress={() => setSending({ recordingId, target })} />
        ))}
      </ButtonRow>
    ),
  });
  const empty = remixes.count + recordings.count === 0;
  useFocusEffect(useCallback(() => pausePlayback, []));

  function newRemix() {
    startNewRemix();
    toStudio();
  }

  return (
    <Page
      title="My Remixes"
      maxWidth={wide ? TWO_COLUMN_WIDTH : undefined}
      actions={
        <>
          {!empty && (
            <Button once kind="primary" iconOnly={!wide} icon={Plus} label="New remix" onPress={newRemix} />
          )}
          <Button iconOnly icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      {empty ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <StorageWarnings />
          <EmptyState
            icon={ListMusic}
            title="No remixes yet"
            message="Pick a track to play with. What you make and record is kept here."
          >
            <Button once kind="primary" label="Pick a track" onPress={() => navigation.navigate('Library')} />
            <Button once label="New remix" onPress={newRemix} />
          </EmptyState>
        </ScrollView>
      ) : wide ? (
        <View style={styles.columns}>
          <Sections sections={[remixes]} header={<StorageWarnings />} footer={<KeepingWarning />} />
          <Sections sections={[recordings]} />
        </View>
      ) : (
        <Sections sections={[remixes, recordings]} header={<StorageWarnings />} footer={<KeepingWarning />} />
      )}
      {sending && <SendingSheet {...sending} onClose={() => setSending(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
});
