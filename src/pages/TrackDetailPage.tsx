import { Page } from '@/components/Page';

export function TrackDetailPage() {
  return <Page title="Track">{null}</Page>;
}
