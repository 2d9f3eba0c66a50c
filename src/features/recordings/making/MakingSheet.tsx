import { Button } from '@/components/Button';
import { ProgressDisplay } from '@/components/ProgressDisplay';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors } from '@/config/theme';
import { useMaking } from './makeRecording';

/** Shows for as long as a recording is being made. */
export function MakingSheet() {
  const making = useMaking((state) => state.making);
  if (!making) return null;
  const { songMs, cancel } = making;
  // Echoes ring on after the song.
  const doneMs = Math.min(making.doneMs, songMs);
  return (
    <Sheet title="Making your recording" onClose={cancel}>
      <ProgressDisplay
        label="Recording made"
        stage={doneMs === 0 ? 'Getting the loops ready' : 'Mixing'}
        figure={`${formatDuration(doneMs)} / ${formatDuration(songMs)}`}
        fraction={doneMs / songMs}
      />
      <Text variant="small" color={colors.muted}>
        The whole song, with its moves and without muted lanes. Keep the app open until it is done.
      </Text>
      <Button label="Cancel" onPress={cancel} />
    </Sheet>
  );
}
