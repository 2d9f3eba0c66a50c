import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import type { PlacedClip } from '@/services/core/remix/clipRules';
import type { Block } from '@/services/core/remix/extent';
import { renameSection, type SectionBlock } from '@/services/core/remix/sectionRules';
import { editRemix } from '../../remix/openRemix';
import type { Action } from '../actions/action';
import { ActionButton } from '../actions/ActionButton';
import { CLIP_ACTIONS, type BLOCK_ACTIONS } from '../actions/clipActions';
import { MOVE_ACTIONS } from '../actions/moveActions';
import { SECTION_ACTIONS } from '../actions/sectionActions';
import { Cut } from '../panel/Cut';
import { MoveChoices } from '../panel/MoveChoices';
import { SectionControls } from '../panel/SectionControls';
import { Swap } from '../panel/Swap';
import { useSelected, type Selected } from '../selection';
import { closeSheet } from '../studio';
import { barCount, clipName, entryOf, moveName, sectionName } from '../words';

/** Every edit of what is selected as a button, for exact steps and for those who cannot drag. */
export function EditSheet() {
  const it = useSelected();
  const shown = it && contentOf(it);
  return (
    shown && (
      <Sheet title={shown.title} onClose={closeSheet}>
        {shown.edits}
      </Sheet>
    )
  );
}

function contentOf(it: Selected) {
  switch (it.kind) {
    case 'clip':
      return { title: clipName(it.clip), edits: <ClipEdits key={it.clip.id} {...it} /> };
    case 'section':
      return { title: sectionName(it.section), edits: <SectionEdits section={it.section} /> };
    case 'moveGap':
      return { title: `New move at bar ${it.bar + 1}`, edits: <MoveChoices at={it.bar} /> };
    case 'move':
      return {
        title: moveName(it.move),
        edits: (
          <>
            <BlockEdits item={it.move} actions={MOVE_ACTIONS} />
            <MoveChoices at={it.move} />
            <CopyAndDelete item={it.move} actions={MOVE_ACTIONS} />
          </>
        ),
      };
    default:
      return null;
  }
}

function ClipEdits({ clip, laneIndex }: PlacedClip) {
  const entry = entryOf(clip);
  return (
    <>
      <Text color={colors.muted}>
        {entry
          ? `From ${entry.track.title}. It repeats every ${barCount(clip.loopBars)}.`
          : 'This loop is missing from the pack. The clip is silent, and plays again if the loop returns.'}
      </Text>
      <Stepper
        item={clip}
        legend="Lane"
        reading={`lane ${laneIndex + 1}`}
        less={CLIP_ACTIONS.up}
        more={CLIP_ACTIONS.down}
      />
      <BlockEdits item={clip} actions={CLIP_ACTIONS} />
      <CopyAndDelete item={clip} actions={CLIP_ACTIONS} />
      <Heading text="Cut" />
      <Cut clip={clip} />
      <Heading text="Swap" />
      <Swap clip={clip} />
    </>
  );
}

function SectionEdits({ section }: { section: SectionBlock }) {
  const [typing] = useState({});
  return (
    <>
      <TextField
        label="Name"
        value={section.name}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={(name) => editRemix(renameSection(section.id, name), typing)}
      />
      <SectionControls section={section} />
      <ActionButton action={SECTION_ACTIONS.jump} item={section} />
      <ActionButton action={SECTION_ACTIONS.join} item={section} />
      <CopyAndDelete item={section} actions={SECTION_ACTIONS} />
    </>
  );
}

const Heading = ({ text }: { text: string }) => (
  <Text role="heading" aria-level={2} variant="legend" color={colors.muted}>
    {text}
  </Text>
);

interface EditsProps<Item, Name extends string> {
  item: Item;
  actions: Record<Name, Action<Item>>;
}

function BlockEdits<Item extends Block>({ item, actions }: EditsProps<Item, keyof typeof BLOCK_ACTIONS>) {
  return (
    <>
      <Stepper
        item={item}
        legend="Start"
        reading={`bar ${item.startBar + 1}`}
        less={actions.earlier}
        more={actions.later}
      />
      <Stepper
        item={item}
        legend="Length"
        reading={barCount(item.bars)}
        less={actions.shorten}
        more={actions.lengthen}
      />
      <ActionButton action={actions.loop} item={item} />
    </>
  );
}

function CopyAndDelete<Item>({ item, actions }: EditsProps<Item, 'duplicate' | 'delete'>) {
  return (
    <View style={styles.row}>
      <ActionButton action={actions.duplicate} item={item} once style={styles.half} />
      <ActionButton action={actions.delete} item={item} kind="danger" style={styles.half} />
    </View>
  );
}

interface StepperProps<Item> {
  item: Item;
  legend: string;
  reading: string;
  less: Action<Item>;
  more: Action<Item>;
}

function Stepper<Item>({ item, legend, reading, less, more }: StepperProps<Item>) {
  return (
    <View style={styles.row}>
      <Text variant="legend" color={colors.muted} style={styles.half}>
        {legend}
      </Text>
      <ActionButton action={less} item={item} iconOnly style={styles.step} />
      <View aria-live="polite" style={styles.well}>
        <Text variant="readout" color={colors.readout}>
          {reading}
        </Text>
      </View>
      <ActionButton action={more} item={item} iconOnly style={styles.step} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  half: { flex: 1 },
  step: { width: 56 },
  well: {
    width: 112,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
});
