import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { captionStyles } from '@/components/captionStyles';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { BarRange } from '@/services/core/engine/protocol';
import { select } from '../selection';
import { openSheet } from '../studio';
import { barsInWords } from '../words';

interface Props {
  name: string;
  bars: BarRange;
  color?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Names what is selected. A press on the name opens its sheet. */
export function PanelHeader({ name, bars, color, children }: Props) {
  const detail = barsInWords(bars, '-');
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={`Edit ${name}, ${detail}`}
          onPress={() => openSheet('edit')}
          style={({ pressed }) => [captionStyles.caption, styles.caption, pressed && captionStyles.pressed]}
        >
          <View style={captionStyles.nameRow}>
            <Text
              variant="item"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={captionStyles.name}
            >
              {name}
            </Text>
            <ChevronUp size={14} color={colors.muted} style={captionStyles.glyph} aria-hidden />
          </View>
          <Text variant="readout" color={colors.readout} numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        </Pressable>
      </View>
      {children}
      <Button kind="flat" iconOnly once icon={X} label="Deselect" onPress={() => select(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  caption: { paddingHorizontal: space.xs },
  detail: { fontSize: 13, lineHeight: 16 },
});
