import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/config/theme';
import type { EffectType } from '@/services/remix/schema';
import { DelayScope } from './DelayScope';
import { FilterScope } from './FilterScope';
import { LooperScope } from './LooperScope';

/** A small picture of what an effect is doing, for those to whom "cutoff" means nothing. */
export function EffectScope({ type, color }: { type: EffectType; color: string }) {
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
      {width > 0 && picture}
      <View style={styles.rim} />
    </View>
  );
}

const styles = StyleSheet.create({
  recess: { flex: 1, borderRadius: radius.key, backgroundColor: colors.well, overflow: 'hidden' },
  rim: { position: 'absolute', inset: 0, borderRadius: radius.key, borderWidth: 2, borderColor: colors.well },
});
