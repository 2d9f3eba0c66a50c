import { memo } from 'react';
import {
  Platform,
  View,
  type AccessibilityActionEvent,
  type KeyDownEvent,
  type GestureResponderEvent,
} from 'react-native';
import type { PlacedClip } from '@/services/remix/clipRules';
import { togglePlay } from '../../transport/togglePlay';
import { CLIP_ACTIONS, type ClipActionName } from '../clipActions';
import { select, useStudio } from '../studio';
import { describeClip, rangeOf } from '../words';
import { ClipFace } from './ClipFace';
import { overBars } from './Scrolled';
import { isInView, revealClip, type GridScale } from './viewport';

const ACTIONS = [
  { name: 'activate' },
  ...Object.entries(CLIP_ACTIONS).map(([name, { label }]) => ({ name, label })),
];

interface Props extends PlacedClip, GridScale {
  audible: boolean;
}

/** A clip in its place. Fingers are the canvas's business; this answers keyboards and screen readers. */
export const ClipView = memo(function ClipView({ clip, laneIndex, audible, laneHeight, zoomLevel }: Props) {
  const placed = { clip, laneIndex };
  const edit = () => useStudio.setState({ selectedId: clip.id, sheet: 'clip' });

  function onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') edit();
    else CLIP_ACTIONS[actionName as ClipActionName].run(clip);
  }

  // A browser's screen reader activates with a click that no button made.
  const onClick = ({ nativeEvent }: GestureResponderEvent) =>
    'detail' in nativeEvent && nativeEvent.detail === 0 && edit();

  function onFocus() {
    select(clip.id);
    if (!isInView(placed)) revealClip(placed, 'start');
  }

  function onKeyDown(event: KeyDownEvent) {
    const { key, repeat } = event.nativeEvent;
    if (key !== 'Enter' && key !== ' ') return;
    event.preventDefault();
    if (key === 'Enter') edit();
    else if (!repeat) togglePlay();
  }

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      testID="clip"
      aria-label={describeClip(placed)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onAccessibilityAction}
      onAccessibilityTap={edit}
      onClick={Platform.select({ web: onClick })}
      onFocus={onFocus}
      onKeyDown={onKeyDown}
      style={[overBars(rangeOf(clip)), { top: laneIndex * laneHeight, height: laneHeight, outlineWidth: 0 }]}
    >
      <ClipFace clip={clip} audible={audible} zoomLevel={zoomLevel} />
    </View>
  );
});
