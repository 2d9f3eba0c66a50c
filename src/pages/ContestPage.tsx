import { Page } from '@/components/Page';

export function ContestPage() {
  return <Page title="Contest">{null}</Page>;
}
