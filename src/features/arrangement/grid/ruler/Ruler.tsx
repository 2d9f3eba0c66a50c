import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type KeyDownEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSpokenValue } from '@/components/useSpokenValue';
import { SONG_BARS } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { useRemix } from '../../../remix/currentRemix';
import { playheadBar } from '../../../transport/liveValues';
import { startSectionAt } from '../../actions/sectionActions';
import { barsInWords } from '../../words';
import { barsEvery } from '../canvas/Backdrop';
import { GapButton } from '../GridItem';
import { PlayheadCap } from '../Playhead';
import { overBars, Timeline, windowStyle } from '../viewport/Scrolled';
import { DrawnRegion, LoopRegion } from './LoopRegion';
import { clearRegion, currentBar, RULER_ACTIONS } from './rulerActions';
import { Sections } from './Sections';
import { useRulerGesture } from './useRulerGesture';

export const RULER_HEIGHT = 36;

const CLOSEST_NUMBERS = 28;
const ACTIONS = RULER_ACTIONS.map(({ name, label }) => ({ name, label }));

function onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
  RULER_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.run();
}

function onKeyDown(event: KeyDownEvent): void {
  const action = RULER_ACTIONS.find(({ keys }) => keys.includes(event.nativeEvent.key));
  if (!action) return;
  event.preventDefault();
  event.stopPropagation();
  action.run();
}

export function Ruler({ zoomLevel }: { zoomLevel: number }) {
  const region = useRemix((remix) => remix.region);
  const { gesture, anchorBar } = useRulerGesture(region);
  return (
    <View style={[styles.ruler, windowStyle]}>
      <Timeline>
        {anchorBar === null ? <LoopRegion /> : <DrawnRegion anchorBar={anchorBar} />}
        <Numbers step={2 ** Math.max(0, Math.ceil(Math.log2(CLOSEST_NUMBERS / zoomLevel)))} />
        <Sections />
      </Timeline>
      <GapButton label="Start a section at the playhead" onPress={() => startSectionAt(currentBar())} />
      <PlayheadCap />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touch}>
          <Position />
        </View>
      </GestureDetector>
      {region && (
        <View style={styles.clear}>
          <Button
            kind="flat"
            iconOnly
            icon={X}
            label={`Clear the loop region, ${barsInWords(region)}`}
            onPress={clearRegion}
            hitSlop={space.xs}
            style={styles.clearButton}
          />
        </View>
      )}
    </View>
  );
}

/** The ruler as keyboards and screen readers meet it. It renders once a bar, so it holds nothing else. */
function Position() {
  const bar = useSpokenValue(
    useDerivedValue(() => Math.floor(playheadBar.get()) + 1),
    1,
  );
  return (
    <View
      accessible
      role="slider"
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label="Playhead"
      aria-valuemin={1}
      aria-valuemax={SONG_BARS}
      aria-valuenow={Math.min(bar, SONG_BARS)}
      aria-valuetext={`Bar ${bar}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onAccessibilityAction}
      onKeyDown={onKeyDown}
      style={styles.position}
    />
  );
}

const Numbers = memo(function Numbers({ step }: { step: number }) {
  return barsEvery(step).map((startBar) => (
    <View key={startBar} aria-hidden style={[overBars({ startBar, endBar: startBar + step }), styles.mark]}>
      <Text variant="readout" color={colors.muted} maxFontSizeMultiplier={1.1} style={styles.number}>
        {startBar + 1}
      </Text>
    </View>
  ));
});

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT, flexDirection: 'row' },
  touch: { flex: 1 },
  position: { flex: 1, cursor: 'pointer', outlineOffset: -2 },
  clear: { borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.panel },
  clearButton: { minHeight: RULER_HEIGHT },
  mark: {
    bottom: 0,
    height: 15,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
    marginLeft: -1,
  },
  number: { fontSize: 11, lineHeight: 13 },
});
