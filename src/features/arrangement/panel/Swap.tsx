import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Choices } from '@/components/Choices';
import { Text } from '@/components/Text';
import { Unguarded } from '@/components/Unguarded';
import { MAX_LOOPS_PER_REMIX } from '@/config/limits';
import { colors, TALL_WINDOW } from '@/config/theme';
import type { Loop } from '@/services/core/pack/format';
import { clipsPlaying, loopIdsOf } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { swapChoices, swapClip, swapLoop } from '@/services/core/remix/swap';
import { catalogue } from '../../catalogue/catalogue';
import { currentRemix, useRemix } from '../../remix/currentRemix';
import { editRemix } from '../../remix/openRemix';
import { ActionButton } from '../actions/ActionButton';
import { CLIP_ACTIONS } from '../actions/clipActions';
import { LoopChoices } from './LoopChoices';
import { panelStyles as styles } from './panelStyles';

/** The clip's own loop leads, so that the way back is always in the same place. */
function offersFor(clip: Clip): Loop[] {
  const isOwn = (loop: Loop) => Number(loop.id === clip.loopId);
  return swapChoices(currentRemix(), clip, catalogue()).sort((a, b) => isOwn(b) - isOwn(a));
}

/** Other loops for a clip, best fit first. Give it the clip's id as its React `key`: it ranks once, so that nothing moves under a finger. */
export function Swap({ clip }: { clip: Clip }) {
  const [offers] = useState(() => offersFor(clip));
  const [wantsAll, setWantsAll] = useState(false);
  const rows = useWindowDimensions().height >= TALL_WINDOW ? 2 : 1;
  const clipCount = useRemix((remix) => clipsPlaying(remix, clip.loopId).length);
  // One clip alone would keep the old loop in the remix, and so need room for one more.
  const full = useRemix((remix) => loopIdsOf(remix).size >= MAX_LOOPS_PER_REMIX);
  const all = wantsAll || full || clipCount === 1;
  const one = { value: false, label: 'This clip', spoken: 'Swap this clip' };
  const every = {
    value: true,
    label: `All ${clipCount}`,
    spoken: `Swap all ${clipCount} clips of this loop`,
  };

  return (
    <View style={styles.rows}>
      <Unguarded>
        <LoopChoices
          columns={offers.flatMap((_, index) =>
            index % rows === 0 ? [offers.slice(index, index + rows)] : [],
          )}
          chosenId={clip.loopId}
          onChoose={(loop) =>
            editRemix(all ? swapLoop(clip.loopId, loop, catalogue()) : swapClip(clip.id, loop, catalogue()))
          }
        />
      </Unguarded>
      <View style={styles.row}>
        {clipCount > 1 && !full ? (
          <Choices
            label="Clips to swap"
            choices={[one, every]}
            value={all}
            onChange={setWantsAll}
            style={styles.fill}
          />
        ) : (
          <Text
            variant="small"
            color={colors.muted}
            numberOfLines={2}
            maxFontSizeMultiplier={1.15}
            style={styles.fill}
          >
            {clipCount > 1
              ? `At ${MAX_LOOPS_PER_REMIX} loops, all ${clipCount} of its clips swap.`
              : 'Tap a loop to swap it in.'}
          </Text>
        )}
        <ActionButton
          action={CLIP_ACTIONS.shuffleLane}
          item={clip}
          icon={undefined}
          label={'Shuffle\nlane'}
          style={styles.snug}
        />
        <ActionButton
          action={CLIP_ACTIONS.shuffleAll}
          item={clip}
          icon={undefined}
          label={'Shuffle\nall'}
          style={styles.snug}
        />
      </View>
    </View>
  );
}
