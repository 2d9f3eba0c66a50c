import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import { catalogue } from './catalogue';
import { Cover } from './Cover';
import { factsOf, TrackFacts } from './TrackFacts';

export const TRACK_GRID_WIDTH = 960;

const GAP = space.md;
const LARGEST_COVER = 320;

/** The artist's tracks, laid out as a bank of pads. */
export function TrackGrid({ onOpen }: { onOpen: (trackId: string) => void }) {
  const { artist, tracks } = catalogue();
  const width = Math.min(useWindowDimensions().width, TRACK_GRID_WIDTH) - 2 * space.lg;
  const columns = Math.max(2, Math.ceil(width / LARGEST_COVER));
  const size = Math.floor((width - (columns - 1) * GAP) / columns);
  return (
    <FlatList
      key={columns}
      data={tracks}
      numColumns={columns}
      initialNumToRender={3}
      windowSize={5}
      contentContainerStyle={styles.list}
      columnWrapperStyle={styles.row}
      ListHeaderComponent={
        <Text color={colors.muted}>
          Loops by <Text>{artist}</Text>. Pick a track and make it yours.
        </Text>
      }
      renderItem={({ item: track }) => (
        <Pressable
          role="button"
          aria-label={`${track.title}, ${factsOf(track)}`}
          onPress={() => onOpen(track.id)}
          style={({ pressed }) => [{ width: size }, pressed && styles.pressed]}
        >
          <Cover track={track} size={size} />
          <View style={styles.caption}>
            <Text variant="item" numberOfLines={2}>
              {track.title}
            </Text>
            <TrackFacts track={track} />
          </View>
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: 0, gap: space.lg },
  row: { gap: GAP },
  caption: { paddingTop: space.sm },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});
