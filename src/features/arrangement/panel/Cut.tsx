import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { Choices } from '@/components/Choices';
import { OncePressable } from '@/components/OncePressable';
import { Text } from '@/components/Text';
import { colors, radius, TOUCH_TARGET } from '@/config/theme';
import { silenceBar, splitClip, trimClip } from '@/services/core/remix/cutRules';
import { clipEndBar } from '@/services/core/remix/extent';
import type { Rule } from '@/services/core/remix/refusal';
import type { Clip } from '@/services/core/remix/schema';
import { useRemix } from '../../remix/currentRemix';
import { editRemix } from '../../remix/openRemix';
import { sectionName } from '../words';
import { panelStyles } from './panelStyles';

const CUTS: Record<
  string,
  { label: string; verb: string; rule: (clipId: string, bar: number, restId: string) => Rule }
> = {
  silence: { label: 'Silence a bar', verb: 'Silence', rule: silenceBar },
  split: { label: 'Split at', verb: 'Split at', rule: splitClip },
  trim: { label: 'Start at', verb: 'Start at', rule: trimClip },
};
const CHOICES = Object.entries(CUTS).map(([value, { label }]) => ({ value, label }));

interface Props {
  clip: Clip;
  /** The bar that is first brought into view. */
  nearBar?: number;
}

/** A clip's bars, each as wide as a thumb whatever the grid's zoom. */
export function Cut({ clip, nearBar = clip.startBar }: Props) {
  const [chosen, setChosen] = useState('silence');
  const { verb, rule } = CUTS[chosen];
  const sections = useRemix((remix) => remix.sections);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const firstBar = clip.startBar + (chosen === 'silence' ? 0 : 1);
  const bars = Array.from({ length: clipEndBar(clip) - firstBar }, (_, index) => firstBar + index);

  return (
    <View style={panelStyles.rows}>
      <Choices label="Cut" choices={CHOICES} value={chosen} onChange={setChosen} />
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onLayout={({ nativeEvent: { layout } }) =>
          strip.current?.scrollTo({
            x: Math.max(0, (nearBar - firstBar + 0.5) * TOUCH_TARGET - layout.width / 2),
            animated: false,
          })
        }
      >
        {bars.length === 0 && (
          <Text variant="small" color={colors.muted}>
            This clip is one bar long.
          </Text>
        )}
        {bars.map((bar) => {
          const section = sections.find(({ startBar }) => startBar === bar);
          return (
            <OncePressable
              key={bar}
              role="button"
              aria-label={`${verb} bar ${bar + 1}`}
              onPress={() => editRemix(rule(clip.id, bar, uuid()))}
              style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
            >
              <Text variant="readout" color={colors.readout}>
                {bar + 1}
              </Text>
              {section && (
                <Text
                  variant="item"
                  color={colors.muted}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={styles.section}
                >
                  {sectionName(section)}
                </Text>
              )}
            </OncePressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, minHeight: TOUCH_TARGET },
  bar: {
    width: TOUCH_TARGET,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderRightWidth: 2,
    borderRightColor: colors.panel,
    borderBottomWidth: 3,
    borderBottomColor: colors.lip,
    backgroundColor: colors.button,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.buttonPressed },
  section: { fontSize: 11, lineHeight: 13 },
});
