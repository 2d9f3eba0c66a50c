import { Page } from '@/components/Page';

export function MyRemixesPage() {
  return <Page title="My Remixes">{null}</Page>;
}
