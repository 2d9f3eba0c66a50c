import { Page } from '@/components/Page';

export function RecordingReviewPage() {
  return <Page title="Recording">{null}</Page>;
}
