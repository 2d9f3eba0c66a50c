import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Sections } from '@/components/Sections';
import type { TabPageProps } from '@/config/routes';
import { space, WIDE_WINDOW } from '@/config/theme';
import { pausePlayback } from '@/features/recordings/playback';
import { detachRecordings } from '@/features/recordings/recordingActions';
import { useRecordingsSection } from '@/features/recordings/useRecordingsSection';
import { startNewRemix } from '@/features/remix/newRemix';
import { useRemixesSection } from '@/features/remix/saved/useRemixesSection';
import { StorageWarnings } from '@/features/runtime/StorageWarnings';

const TWO_COLUMN_WIDTH = 1100;

export function MyRemixesPage({ navigation }: TabPageProps<'MyRemixes'>) {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const toStudio = () => navigation.navigate('Studio');
  const remixes = useRemixesSection({
    live: useIsFocused(),
    brief: !wide,
    onOpened: toStudio,
    onDeleting: detachRecordings,
  });
  const recordings = useRecordingsSection();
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
            <Button kind="primary" iconOnly={!wide} icon={Plus} label="New remix" onPress={newRemix} />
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
            message="What you make and record is kept here."
          >
            <Button kind="primary" icon={Plus} label="New remix" onPress={newRemix} />
          </EmptyState>
        </ScrollView>
      ) : wide ? (
        <View style={styles.columns}>
          <Sections sections={[remixes]} header={<StorageWarnings />} />
          <Sections sections={[recordings]} />
        </View>
      ) : (
        <Sections sections={[remixes, recordings]} header={<StorageWarnings />} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
});
