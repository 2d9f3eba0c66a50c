import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius } from '@/config/theme';
import type { EffectType } from '@/services/core/remix/schema';
import { DelayScope } from './DelayScope';
import { FilterScope } from './FilterScope';
import { LooperScope } from './LooperScope';

const HINTS: Partial<Record<EffectType, string>> = {
  lowFilter: 'Slide left to muffle',
  highFilter: 'Slide right to thin',
  delay: 'Adds echoes',
};
const HINT_WIDTH = 120;

interface Props {
  type: EffectType;
  color: string;
  /** Says what the effect is for in place of the picture, where that fits. */
  hinted: boolean;
}

/** A small picture of what an effect is doing, for those to whom "cutoff" means nothing. */
export function EffectScope({ type, color, hinted }: Props) {
  const [width, setWidth] = useState(0);
  const picture =
    type === 'delay' ? (
      <DelayScope width={width} color={color} />
    ) : type === 'looper' ? (
      <LooperScope color={color} />
    ) : (
      <FilterScope type={type} width={width} color={color} />
    );
  return (
    <View
      aria-hidden
      style={styles.recess}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {hinted && HINTS[type] && width >= HINT_WIDTH ? (
        <Text
          variant="small"
          color={colors.muted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.hint}
        >
          {HINTS[type]}
        </Text>
      ) : (
        width > 0 && picture
      )}
      <View style={styles.rim} />
    </View>
  );
}

const styles = StyleSheet.create({
  recess: { flex: 1, borderRadius: radius.button, backgroundColor: colors.well, overflow: 'hidden' },
  hint: { marginVertical: 'auto', textAlign: 'center', fontSize: 13 },
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.well,
  },
});
