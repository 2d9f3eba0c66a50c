import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { StackPageProps } from '@/config/routes';
import { useRecording } from '@/features/recordings/recordings';
import { Review } from '@/features/recordings/review/Review';
import { ShareSheet } from '@/features/sharing/ShareSheet';
import { returnToTab } from './returnToTab';

export function RecordingReviewPage({ navigation, route }: StackPageProps<'RecordingReview'>) {
  const recording = useRecording(route.params.recordingId);
  const [sharing, setSharing] = useState(false);
  const toMyRemixes = () => returnToTab(navigation, 'MyRemixes');
  return (
    <Page title="Review your recording" onBack={navigation.goBack}>
      {recording && recording.status !== 'writing' ? (
        <Review
          key={recording.id}
          recording={recording}
          onSaved={toMyRemixes}
          onShare={() => setSharing(true)}
          onOpenedAsRemix={() => returnToTab(navigation, 'Studio')}
          onDiscarded={navigation.goBack}
        />
      ) : (
        <EmptyState
          icon={AudioLines}
          title={recording ? 'This recording is still being written' : 'This recording is not here'}
          message={
            recording
              ? 'It will show here as soon as it is finished.'
              : 'It was deleted, or was made on another device.'
          }
        >
          <Button label="Go to My Remixes" onPress={toMyRemixes} />
        </EmptyState>
      )}
      {recording && sharing && (
        <ShareSheet recording={recording} target="social" onClose={() => setSharing(false)} />
      )}
    </Page>
  );
}
