import { Page } from '@/components/Page';
import type { TabPageProps } from '@/config/routes';
import { TRACK_GRID_WIDTH, TrackGrid } from '@/features/catalogue/TrackGrid';
import { TasteButton } from '@/features/transport/TasteButton';

export function LibraryPage({ navigation }: TabPageProps<'Library'>) {
  return (
    <Page title="Library" maxWidth={TRACK_GRID_WIDTH}>
      <TrackGrid
        onOpen={(trackId) => navigation.navigate('TrackDetail', { trackId })}
        renderAction={(track) => <TasteButton track={track} />}
      />
    </Page>
  );
}
