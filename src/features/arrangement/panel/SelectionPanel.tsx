import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { colors, READING_WIDTH, space } from '@/config/theme';
import type { Clip } from '@/services/core/remix/schema';
import type { Action } from '../actions/action';
import { ActionButton } from '../actions/ActionButton';
import { CLIP_ACTIONS } from '../actions/clipActions';
import { MOVE_ACTIONS } from '../actions/moveActions';
import { SECTION_ACTIONS } from '../actions/sectionActions';
import { useSelected } from '../selection';
import { useStudio } from '../studio';
import { clipColor, clipName, moveName, rangeOf, sectionName } from '../words';
import { Cut } from './Cut';
import { MoveChoices } from './MoveChoices';
import { PanelHeader } from './PanelHeader';
import { SectionControls } from './SectionControls';
import { Swap } from './Swap';

/** What the deck shows of the selected clip, move or section, while `useShowsPanel` says so. */
export function SelectionPanel() {
  const it = useSelected();
  switch (it?.kind) {
    case 'clip':
      return <ClipPanel key={it.clip.id} clip={it.clip} tappedBar={it.bar} />;
    case 'move':
      return (
        <Panel body={<MoveChoices at={it.move} />}>
          <PanelHeader name={moveName(it.move)} bars={rangeOf(it.move)}>
            <CopyAndDelete actions={MOVE_ACTIONS} item={it.move} />
          </PanelHeader>
        </Panel>
      );
    case 'moveGap':
      return (
        <Panel body={<MoveChoices at={it.bar} />}>
          <PanelHeader name="New move" bars={{ startBar: it.bar, endBar: it.bar + 1 }} />
        </Panel>
      );
    case 'section':
      return (
        <Panel body={<SectionControls section={it.section} />}>
          <PanelHeader name={sectionName(it.section)} bars={it.section}>
            <CopyAndDelete actions={SECTION_ACTIONS} item={it.section} />
          </PanelHeader>
        </Panel>
      );
    default:
      return null;
  }
}

function ClipPanel({ clip, tappedBar }: { clip: Clip; tappedBar?: number }) {
  const [cutting, setCutting] = useState(false);
  return (
    <Panel body={cutting ? <Cut clip={clip} nearBar={tappedBar} /> : <Swap clip={clip} />}>
      <PanelHeader name={clipName(clip)} bars={rangeOf(clip)} color={clipColor(clip)}>
        <Button
          kind="flat"
          iconOnly
          icon={Scissors}
          label="Cut"
          lit={cutting}
          litColor={colors.text}
          onPress={() => setCutting(!cutting)}
        />
        <CopyAndDelete actions={CLIP_ACTIONS} item={clip} />
      </PanelHeader>
    </Panel>
  );
}

/** The selection's sheet holds the same controls, so they are not here as well while it is open. */
function Panel({ children: header, body }: { children: ReactNode; body: ReactNode }) {
  const inSheet = useStudio((state) => state.sheet === 'edit');
  return (
    <View role="group" aria-label="Selection" style={styles.panel}>
      {header}
      {!inSheet && body}
    </View>
  );
}

function CopyAndDelete<Item>({
  actions,
  item,
}: {
  actions: Record<'duplicate' | 'delete', Action<Item>>;
  item: Item;
}) {
  return (
    <>
      <ActionButton action={actions.duplicate} item={item} kind="flat" iconOnly once />
      <ActionButton action={actions.delete} item={item} kind="flat" iconOnly once destructive />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', gap: space.xs },
});
