import AudioLines from 'lucide-react-native/icons/audio-lines';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { StackPageProps } from '@/config/routes';
import { useRecording } from '@/features/recordings/recordings';
import { TakeReview } from '@/features/recordings/TakeReview';

export function RecordingReviewPage({ navigation, route }: StackPageProps<'RecordingReview'>) {
  const recording = useRecording(route.params.recordingId);
  const toMyRemixes = () => navigation.popTo('Tabs', { screen: 'MyRemixes' });
  return (
    <Page title="Review your take" onBack={navigation.goBack}>
      {recording && recording.status !== 'writing' ? (
        <TakeReview
          key={recording.id}
          recording={recording}
          onSaved={toMyRemixes}
          onDiscarded={navigation.goBack}
        />
      ) : (
        <EmptyState
          icon={AudioLines}
          title={recording ? 'This take is still being written' : 'This take is not here'}
          message={
            recording
              ? 'It will show here as soon as it is finished.'
              : 'It was deleted, or was made on another device.'
          }
        >
          <Button label="Go to My Remixes" onPress={toMyRemixes} />
        </EmptyState>
      )}
    </Page>
  );
}
