import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { MAX_LOOPS_PER_REMIX } from '@/config/limits';
import { colors, radius, space } from '@/config/theme';
import { loopIdsOf } from '@/services/core/remix/extent';
import { useAddRefusal } from './addToRemix';
import { useOpenRemix } from './openRemix';

interface Props {
  /** The loops on offer. If a cap keeps any of them out, the bar says so. */
  loopIds: string[];
  /** Without it, the bar only counts. */
  onOpenStudio?: () => void;
}

/** Says where added loops go and how many more fit. */
export function OpenRemixBar({ loopIds, onOpenStudio }: Props) {
  const remix = useOpenRemix((state) => state.remix);
  const refusal = useAddRefusal(loopIds);
  if (!remix) return null;
  return (
    <View style={styles.bar}>
      {refusal ? (
        <Text role="alert" variant="small" color={colors.readout}>
          {refusal}
        </Text>
      ) : null}
      <View style={styles.row}>
        <View style={styles.words}>
          {onOpenStudio && (
            <Text variant="item" numberOfLines={1}>
              {remix.title}
            </Text>
          )}
          <Text aria-live="polite" variant="small" color={colors.muted}>
            {`${loopIdsOf(remix).size} of ${MAX_LOOPS_PER_REMIX} loops`}
          </Text>
        </View>
        {onOpenStudio && <Button once label="Open Studio" onPress={onOpenStudio} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
