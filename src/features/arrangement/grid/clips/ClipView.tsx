import { memo } from 'react';
import { View, type AccessibilityActionEvent, type KeyDownEvent } from 'react-native';
import type { PlacedClip } from '@/services/core/remix/clipRules';
import { togglePlay } from '../../../transport/togglePlay';
import { CLIP_ACTIONS, type ClipActionName } from '../../clipActions';
import { select, useStudio } from '../../studio';
import { describeClip, rangeOf } from '../../words';
import { activatedBy } from '../clicks';
import { overBars } from '../viewport/Scrolled';
import { viewport } from '../viewport/viewport';
import { ClipFace, type Caption } from './ClipFace';

const ACTIONS = [
  { name: 'activate' },
  ...Object.entries(CLIP_ACTIONS).map(([name, { label }]) => ({ name, label })),
];

interface Props extends PlacedClip {
  laneHeight: number;
  caption: Caption;
  audible: boolean;
}

/** A clip in its place. Fingers are the canvas's business; this answers keyboards and screen readers. */
export const ClipView = memo(function ClipView({ clip, laneIndex, audible, laneHeight, caption }: Props) {
  const { revealClip, isInView } = viewport();
  const placed = { clip, laneIndex };
  const edit = () => useStudio.setState({ selectedId: clip.id, sheet: 'clip' });

  function onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') edit();
    else CLIP_ACTIONS[actionName as ClipActionName].run(clip);
  }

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
      {...activatedBy(edit)}
      onFocus={onFocus}
      onKeyDown={onKeyDown}
      style={[overBars(rangeOf(clip)), { top: laneIndex * laneHeight, height: laneHeight, outlineWidth: 0 }]}
    >
      <ClipFace clip={clip} audible={audible} caption={caption} />
    </View>
  );
});
