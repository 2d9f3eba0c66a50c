import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { catalogue } from '../../catalogue/catalogue';
import { Cover } from '../../catalogue/Cover';

interface Props {
  /** Null stands for all tracks. */
  trackId: string | null;
  onChange: (trackId: string | null) => void;
}

export function TrackChoices({ trackId, onChange }: Props) {
  return (
    <View>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Track"
        contentContainerStyle={styles.row}
        data={[null, ...catalogue().tracks]}
        keyExtractor={(track) => track?.id ?? ''}
        initialNumToRender={3}
        windowSize={5}
        renderItem={({ item: track }) => {
          const id = track?.id ?? null;
          const chosen = id === trackId;
          return (
            <Pressable
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(id)}
              style={({ pressed }) => [styles.choice, pressed && styles.pressed, chosen && styles.chosen]}
            >
              {track && <Cover track={track} size={TOUCH_TARGET - 2 * space.xs} />}
              <Text
                variant="legend"
                numberOfLines={1}
                color={chosen ? colors.ink : colors.muted}
                style={styles.title}
              >
                {track?.title ?? 'All tracks'}
              </Text>
            </Pressable>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: space.lg },
  choice: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.well,
    userSelect: 'none',
  },
  title: { maxWidth: 180, paddingHorizontal: space.sm },
  pressed: { backgroundColor: colors.button },
  chosen: { backgroundColor: colors.text },
});
