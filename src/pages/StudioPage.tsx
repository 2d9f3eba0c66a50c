import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { TabPageProps } from '@/config/routes';
import { startNewRemix } from '@/features/remix/newRemix';
import { useOpenRemix } from '@/features/remix/openRemix';
import { Studio } from '@/features/studio/Studio';

export function StudioPage({ navigation }: TabPageProps<'Studio'>) {
  const remixId = useOpenRemix((state) => state.remix?.id);

  if (remixId === undefined) {
    return (
      <Page title="Studio">
        <EmptyState
          icon={SlidersVertical}
          title="No remix open"
          message="Pick a track in the Library and have it laid out for you, or start with empty lanes."
        >
          <Button once kind="primary" label="Pick a track" onPress={() => navigation.navigate('Library')} />
          <Button once label="New remix" onPress={() => startNewRemix()} />
        </EmptyState>
      </Page>
    );
  }
  return <Studio key={remixId} />;
}
