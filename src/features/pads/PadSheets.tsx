import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Choices } from '@/components/Choices';
import { showNotice } from '@/components/notices';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { counted } from '@/config/counted';
import { colors, space } from '@/config/theme';
import type { Loop } from '@/services/core/pack/format';
import { clipsPlaying, loopIdsOf } from '@/services/core/remix/extent';
import { addPad, padsOf, removePad, setPadLane } from '@/services/core/remix/pads';
import type { Rule } from '@/services/core/remix/refusal';
import { swapLoop } from '@/services/core/remix/swap';
import { LoopPicker } from '../arrangement/sheets/LoopPicker';
import { LANE_INDEXES } from '../arrangement/studio';
import { catalogue, loopById } from '../catalogue/catalogue';
import { currentRemix, useRemix } from '../remix/currentRemix';
import { editRemix } from '../remix/openRemix';
import { closePadSheet, openPadSheet, usePadEditing } from './padActions';

const LANE_CHOICES = LANE_INDEXES.map((value) => ({
  value,
  label: String(value + 1),
  spoken: `Lane ${value + 1}`,
}));

/** A loop has one pad, so one that the remix holds cannot be put on another. */
function putOnPad(loop: Loop, rule: Rule): void {
  if (loopIdsOf(currentRemix()).has(loop.id)) showNotice(`${loop.name} has a pad already.`);
  else if (editRemix(rule)) closePadSheet();
}

export function PadSheets() {
  const sheet = usePadEditing((pads) => pads.sheet);
  if (!sheet) return null;
  if (sheet.name === 'add') {
    return (
      <LoopPicker
        title="Add a pad"
        onPick={(loop) => putOnPad(loop, addPad(loop, catalogue()))}
        onClose={closePadSheet}
      />
    );
  }
  const { loopId } = sheet;
  if (sheet.name === 'pad') return <PadSheet loopId={loopId} />;
  return (
    <LoopPicker
      title={`Swap ${loopById(loopId)?.name ?? loopId}`}
      partType={loopById(loopId)?.partType}
      onPick={(loop) => putOnPad(loop, swapLoop(loopId, loop, catalogue()))}
      onClose={closePadSheet}
    />
  );
}

function PadSheet({ loopId }: { loopId: string }) {
  const lane = useRemix((remix) => padsOf(remix).find((pad) => pad.loopId === loopId)?.lane);
  const clipCount = useRemix((remix) => clipsPlaying(remix, loopId).length);

  function remove() {
    closePadSheet();
    editRemix(removePad(loopId));
  }

  return (
    <Sheet title={loopById(loopId)?.name ?? loopId} onClose={closePadSheet}>
      <Text variant="small" color={colors.muted}>
        Choose its lane. Pads in one lane take turns, and different lanes play together.
      </Text>
      <Choices
        label="Lane"
        choices={LANE_CHOICES}
        value={lane}
        onChange={(chosen) => chosen !== undefined && editRemix(setPadLane(loopId, chosen))}
        style={styles.lanes}
      />
      {clipCount > 0 && (
        <Text variant="small" color={colors.muted}>
          {`Swap and Remove also change its ${counted(clipCount, 'clip')} in Arrange.`}
        </Text>
      )}
      <ButtonRow>
        <Button icon={Trash} label="Remove" onPress={remove} />
        <Button
          kind="primary"
          icon={Replace}
          label="Swap"
          onPress={() => openPadSheet({ name: 'swap', loopId })}
        />
      </ButtonRow>
    </Sheet>
  );
}

// Eight targets need all the width of a small phone.
const styles = StyleSheet.create({ lanes: { flexWrap: 'wrap', marginHorizontal: -space.md } });
