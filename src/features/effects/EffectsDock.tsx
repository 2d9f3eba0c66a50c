import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, WIDE_WINDOW } from '@/config/theme';
import type { EffectType } from '@/services/core/remix/schema';
import { DockTab } from './DockTab';
import { DockToggle, TOGGLE_WIDTH } from './DockToggle';
import { EFFECT_TYPES, EFFECTS } from './effectNames';
import { EffectPanel } from './EffectPanel';
import { HoldButton } from './HoldButton';
import { useEffectHeard } from './liveEffects';
import { XyPad } from './XyPad';

/** Motion depends on the effects, so the deck hands its parts in. */
export interface DockMotion {
  on: boolean;
  /** Null while the browser has not allowed it. The panel then asks. */
  onSwitch: ((on: boolean) => void) | null;
  panel: ReactNode;
  pad: ReactNode;
}

type Tab = EffectType | 'motion';

/** From these widths there is room for every panel at once. */
const ALL_PANELS_WIDTH = { plain: 1200, withMotion: 1500 };

interface Props {
  motion: DockMotion | null;
  /** It has a phone's width, whatever the window's. */
  narrow: boolean;
  /** The sliders and not the XY pad, where there is no room for both. */
  showsEffects: boolean;
  onShowEffects: (shown: boolean) => void;
}

export function EffectsDock({ motion, narrow, showsEffects, onShowEffects }: Props) {
  const { width } = useWindowDimensions();
  const [chosen, choose] = useState<Tab>('lowFilter');
  const shown = chosen === 'motion' && !motion ? 'lowFilter' : chosen;

  const hold = (
    <View style={styles.hold}>
      {motion?.pad}
      <HoldButton />
    </View>
  );
  const tabs = <Tabs motion={motion} shown={shown} onChoose={choose} />;
  const panel = (
    <View role="tabpanel" style={styles.fill}>
      {shown === 'motion' ? motion?.panel : <EffectPanel key={shown} type={shown} />}
    </View>
  );

  if (!narrow && width >= WIDE_WINDOW) {
    return (
      <View role="group" aria-label="Effects" style={[styles.body, styles.wide]}>
        {hold}
        <View style={[styles.fill, styles.broad]}>
          <XyPad />
        </View>
        {width >= ALL_PANELS_WIDTH[motion ? 'withMotion' : 'plain'] ? (
          <AllPanels motion={motion} />
        ) : (
          <View style={[styles.module, styles.broad, styles.column]}>
            <View style={styles.tabRow}>{tabs}</View>
            {panel}
          </View>
        )}
      </View>
    );
  }

  function askForMotion() {
    choose('motion');
    onShowEffects(true);
  }

  // One toggle in one place, over either layout, so that it keeps the keyboard's focus.
  return (
    <View style={[styles.column, styles.grow]}>
      {showsEffects && <View style={[styles.tabRow, styles.besideToggle]}>{tabs}</View>}
      <View style={styles.body}>
        {hold}
        {showsEffects ? panel : <XyPad />}
        {!showsEffects && motion && (
          <DockToggle
            label="Motion"
            icon={Rotate3d}
            on={motion.on}
            onChange={motion.onSwitch ?? askForMotion}
            style={styles.underToggle}
          />
        )}
        {!showsEffects && !motion && <View style={styles.toggleRoom} />}
      </View>
      <DockToggle
        label="Effects"
        icon={Settings2}
        on={showsEffects}
        litColor={colors.text}
        onChange={onShowEffects}
        style={[styles.corner, !showsEffects && !motion && styles.fullHeight]}
      />
    </View>
  );
}

function Tabs({
  motion,
  shown,
  onChoose,
}: {
  motion: DockMotion | null;
  shown: Tab;
  onChoose: (tab: Tab) => void;
}) {
  return (
    <View role="tablist" aria-label="Effects" style={styles.tabs}>
      {EFFECT_TYPES.map((type) => (
        <EffectTab key={type} type={type} selected={shown === type} onSelect={() => onChoose(type)} />
      ))}
      {motion && (
        <DockTab
          name="Motion"
          shortName="Motion"
          on={motion.on}
          selected={shown === 'motion'}
          onSelect={() => onChoose('motion')}
        />
      )}
    </View>
  );
}

function EffectTab({ type, ...props }: { type: EffectType; selected: boolean; onSelect: () => void }) {
  return <DockTab {...EFFECTS[type]} on={useEffectHeard(type)} {...props} />;
}

const AllPanels = ({ motion }: { motion: DockMotion | null }) => (
  <>
    {EFFECT_TYPES.map((type) => (
      <View key={type} style={[styles.module, type === 'delay' && styles.broad]}>
        <EffectPanel type={type} />
      </View>
    ))}
    {motion && <View style={[styles.module, styles.motion]}>{motion.panel}</View>}
  </>
);

const styles = StyleSheet.create({
  column: { gap: space.xs },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  body: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  wide: { width: '100%', maxWidth: 1800, alignSelf: 'center', gap: space.sm },
  hold: { width: 64, gap: space.xs },
  tabRow: { flexDirection: 'row' },
  tabs: { flex: 1, flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.well },
  corner: { position: 'absolute', top: 0, right: 0 },
  fullHeight: { bottom: 0 },
  toggleRoom: { width: TOGGLE_WIDTH },
  besideToggle: { marginRight: TOGGLE_WIDTH + space.xs },
  underToggle: { marginTop: TOUCH_TARGET + space.xs },
  module: { flex: 1, paddingLeft: space.sm, borderLeftWidth: 1, borderLeftColor: colors.line },
  broad: { flex: 1.3 },
  motion: { minWidth: 276 },
});
