import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { OncePressable } from '@/components/OncePressable';
import { Text } from '@/components/Text';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import type { Track } from '@/services/core/pack/format';
import { catalogue } from './catalogue';
import { Cover } from './Cover';
import { factsOf, TrackFacts } from './TrackFacts';

export const TRACK_GRID_WIDTH = 960;

const GAP = space.md;
const LARGEST_COVER = 320;

interface Props {
  onOpen: (trackId: string) => void;
  /** A button for a corner of the track's cover. */
  renderAction: (track: Track) => ReactNode;
}

/** The artist's tracks, laid out as a bank of pads. */
export function TrackGrid({ onOpen, renderAction }: Props) {
  const { artist, tracks } = catalogue();
  const window = useWindowDimensions();
  const width = Math.min(window.width, TRACK_GRID_WIDTH) - 2 * space.lg;
  const columns = Math.max(2, Math.ceil(width / Math.min(LARGEST_COVER, window.height / 2)));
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
        <View style={{ width: size }}>
          <OncePressable
            role="button"
            aria-label={[track.title, track.genre, factsOf(track)].filter(Boolean).join(', ')}
            onPress={() => onOpen(track.id)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Cover track={track} size={size} />
            <View style={styles.caption}>
              <Text variant="item" numberOfLines={2}>
                {track.title}
              </Text>
              {track.genre && (
                <Text variant="small" color={colors.muted} numberOfLines={1}>
                  {track.genre}
                </Text>
              )}
              <TrackFacts track={track} />
            </View>
          </OncePressable>
          <View style={[styles.action, { top: size - TOUCH_TARGET - space.sm }]}>{renderAction(track)}</View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: 0, gap: space.lg },
  row: { gap: GAP },
  action: { position: 'absolute', right: space.sm },
  caption: { paddingTop: space.sm },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});
