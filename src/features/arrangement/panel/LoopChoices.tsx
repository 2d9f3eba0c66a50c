import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { Later } from '@/components/later/Later';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import type { Loop } from '@/services/core/pack/format';
import { catalogue } from '../../catalogue/catalogue';
import { Cover } from '../../catalogue/Cover';
import { PARTS } from '../../catalogue/parts';

/** Narrow enough that a third shows at the edge of a small phone, which says that the row scrolls. */
const CHOICE_WIDTH = 140;
const COVER_SIZE = TOUCH_TARGET - 2 * space.xs;

interface Props {
  /** Each column's loops, from the top. */
  columns: Loop[][];
  chosenId: string;
  onChoose: (loop: Loop) => void;
}

/** Loops that one tap swaps in. */
export function LoopChoices({ columns, chosenId, onChoose }: Props) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Swap"
      data={columns}
      keyExtractor={([first]) => first.id}
      initialNumToRender={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.gapped}
      renderItem={({ item: column }) => (
        <View style={styles.gapped}>
          {column.map((loop) => (
            <LoopChoice
              key={loop.id}
              loop={loop}
              chosen={loop.id === chosenId}
              onPress={() => onChoose(loop)}
            />
          ))}
        </View>
      )}
    />
  );
}

function LoopChoice({ loop, chosen, onPress }: { loop: Loop; chosen: boolean; onPress: () => void }) {
  const { track } = catalogue().entries.get(loop.id)!;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={`${loop.name}, ${track.title}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.choice,
        pressed && styles.pressed,
        chosen && { backgroundColor: PARTS[loop.partType].color },
      ]}
    >
      <View style={styles.cover}>
        <Later>
          <Cover track={track} size={COVER_SIZE} />
        </Later>
      </View>
      <View style={styles.words}>
        <Text
          variant="item"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          color={chosen ? colors.ink : colors.text}
          style={styles.name}
        >
          {loop.label ?? loop.name}
        </Text>
        <Text
          variant="small"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          color={chosen ? colors.ink : colors.muted}
          style={styles.track}
        >
          {track.title}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  gapped: { gap: space.xs },
  choice: {
    width: CHOICE_WIDTH,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.well,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.button },
  cover: { width: COVER_SIZE, height: COVER_SIZE },
  words: { flex: 1 },
  name: { fontSize: 14, lineHeight: 17 },
  track: { fontSize: 12, lineHeight: 15 },
});
