import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '@/config/theme';
import type { EffectType } from '@/services/core/remix/schema';
import { DockTab } from './DockTab';
import { EFFECT_TYPES, EFFECTS } from './effectNames';
import { EffectPanel } from './EffectPanel';
import { HoldButton } from './HoldButton';
import { useEffectOn } from './liveEffects';

/** Motion depends on the effects, so the page hands its parts in. */
export interface DockMotion {
  on: boolean;
  panel: ReactNode;
  pad: ReactNode;
}

/** From this width there is room for every panel at once. */
const ALL_PANELS_WIDTH = 1200;

export function EffectsDock({ motion }: { motion: DockMotion | null }) {
  const allPanels = useWindowDimensions().width >= ALL_PANELS_WIDTH;
  const [chosen, choose] = useState<EffectType | 'motion'>('lowFilter');
  const shown = chosen === 'motion' && !motion ? 'lowFilter' : chosen;

  const keys = (
    <View style={styles.buttons}>
      {motion?.pad}
      <HoldButton />
    </View>
  );

  if (allPanels) {
    return (
      <View role="group" aria-label="Effects" style={[styles.body, styles.wide]}>
        {keys}
        {EFFECT_TYPES.map((type) => (
          <View key={type} style={[styles.module, type === 'delay' && styles.broad]}>
            <EffectPanel type={type} />
          </View>
        ))}
        {motion && <View style={[styles.module, styles.motion]}>{motion.panel}</View>}
      </View>
    );
  }
  return (
    <>
      <View role="tablist" aria-label="Effects" style={styles.tabs}>
        {EFFECT_TYPES.map((type) => (
          <EffectTab key={type} type={type} selected={shown === type} onSelect={() => choose(type)} />
        ))}
        {motion && (
          <DockTab
            name="Motion"
            shortName="Motion"
            on={motion.on}
            selected={shown === 'motion'}
            onSelect={() => choose('motion')}
          />
        )}
      </View>
      <View style={styles.body}>
        {keys}
        <View role="tabpanel" style={styles.panel}>
          {shown === 'motion' ? motion?.panel : <EffectPanel key={shown} type={shown} />}
        </View>
      </View>
    </>
  );
}

function EffectTab({ type, ...props }: { type: EffectType; selected: boolean; onSelect: () => void }) {
  return <DockTab {...EFFECTS[type]} on={useEffectOn(type)} {...props} />;
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.well },
  body: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  wide: { width: '100%', maxWidth: 1600, alignSelf: 'center', gap: space.md },
  buttons: { width: 64, gap: space.xs },
  panel: { flex: 1 },
  module: { flex: 1, paddingLeft: space.md, borderLeftWidth: 1, borderLeftColor: colors.line },
  broad: { flex: 1.3 },
  motion: { minWidth: 276 },
});
