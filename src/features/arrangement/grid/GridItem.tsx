import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type KeyDownEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { BarRange } from '@/services/core/engine/protocol';
import { togglePlay } from '../../transport/togglePlay';
import type { Action } from '../actions/action';
import { select } from '../selection';
import { useStudio } from '../studio';
import { activatedBy } from './clicks';
import { overBars } from './viewport/Scrolled';
import { viewport } from './viewport/viewport';

/** A block that is narrower than this, in points, is reached as if it were this wide. */
export const NARROWEST_TARGET = 24;

function pressedBy(press: () => void) {
  return (event: KeyDownEvent) => {
    const { key, repeat } = event.nativeEvent;
    if (key !== 'Enter' && key !== ' ') return;
    event.preventDefault();
    if (key === 'Enter') press();
    else if (!repeat) togglePlay();
  };
}

/** Lists a kind's actions once, for all its items to share. */
export function spoken<Item>(actions: Record<string, Action<Item>>) {
  const listed = [
    { name: 'activate' },
    ...Object.entries(actions).map(([name, { label }]) => ({ name, label })),
  ];
  return { actions, listed };
}

interface Props<Item> {
  kind: 'clip' | 'move' | 'section';
  item: Item;
  actions: ReturnType<typeof spoken<Item>>;
  label: string;
  bars: BarRange;
  /** Brings it into view, where that takes more than showing its bars. */
  reveal?: () => void;
  /** Given for one that is drawn narrower than a target may be: the row that its wider target lies in. */
  targetRow?: ViewStyle;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A clip, move or section in its place. Fingers are a gesture's business; this answers keyboards and screen readers. */
export function GridItem<Item extends { id: string }>({
  kind,
  item,
  actions,
  label,
  bars,
  reveal,
  targetRow,
  style,
  children,
}: Props<Item>) {
  const selection = { kind, id: item.id };
  const edit = () => useStudio.setState({ selection, sheet: 'edit' });

  function onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') edit();
    else actions.actions[actionName].run(item);
  }

  function onFocus() {
    select(selection);
    if (reveal) reveal();
    else viewport().revealRange(bars, 'start');
  }

  return (
    <>
      {targetRow && (
        <View aria-hidden style={[overBars(bars), styles.item, style]}>
          {children}
        </View>
      )}
      <View
        accessible
        role="button"
        tabIndex={0}
        testID={kind}
        aria-label={label}
        accessibilityActions={actions.listed}
        onAccessibilityAction={onAccessibilityAction}
        {...activatedBy(edit)}
        onFocus={onFocus}
        onKeyDown={pressedBy(edit)}
        style={[overBars(bars), styles.item, targetRow ? [targetRow, styles.target] : style]}
      >
        {!targetRow && children}
      </View>
    </>
  );
}

const ACTIVATE = [{ name: 'activate' }];

/** What a tap on a gap does, for keyboards and screen readers. It shows only as an outline, while it has the focus. */
export function GapButton({
  label,
  onPress,
  onFocus,
  style,
}: {
  label: string;
  onPress: () => void;
  onFocus?: () => void;
  style?: ViewStyle;
}) {
  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={label}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={onPress}
      {...activatedBy(onPress)}
      onFocus={onFocus}
      onKeyDown={pressedBy(onPress)}
      style={[styles.gap, style]}
    />
  );
}

/** A mouse would give it the focus, and so select it before the gesture has decided. On a phone, `none` would hide it from touch exploration. */
const UNDER_GESTURE = Platform.select({ web: 'none', default: 'auto' } as const);

const styles = StyleSheet.create({
  item: { outlineWidth: 0, pointerEvents: UNDER_GESTURE },
  target: { minWidth: NARROWEST_TARGET },
  gap: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '100%',
    outlineOffset: -2,
    pointerEvents: UNDER_GESTURE,
  },
});
