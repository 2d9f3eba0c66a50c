import { Page } from '@/components/Page';

export function StudioPage() {
  return <Page title="Studio">{null}</Page>;
}
