import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ButtonRow, RowButton } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { UnfoldingRow } from '@/components/UnfoldingRow';
import { colors, radius, space } from '@/config/theme';
import { RenameSheet } from '../remix/saved/RenameSheet';
import { OpenAsRemixButton } from './OpenAsRemixButton';
import { deleteRecording } from './recordingActions';
import { recordings, type Recording } from './recordings';
import { RecordingSummary } from './RecordingSummary';
import { PlayTime } from './shape/PlayTime';
import { RecordingScrubber } from './shape/RecordingScrubber';
import { useShape } from './shape/useShape';
import { excerptOf } from './trimmedSound';
import { useHandOver } from './useHandOver';

const WAVEFORM_HEIGHT = 48;

export interface RowRoutes {
  onTrim: (recordingId: string) => void;
  onOpenedAsRemix: () => void;
}

interface Props extends RowRoutes {
  recording: Recording;
  unfolded: boolean;
  onToggle: () => void;
  /** Shown under the title, folded or not. */
  status: ReactNode;
  /** Buttons that other features add. */
  children: ReactNode;
}

/** Only an unfolded row has this, so a long list reads one performance and not all. */
function Unfolded({
  recording,
  onTrim,
  onOpenedAsRemix,
  children,
}: Pick<Props, 'recording' | 'children' | keyof RowRoutes>) {
  const shape = useShape(recording);
  const kept = excerptOf(recording);
  return (
    <>
      <View style={styles.well}>
        <RecordingScrubber
          recording={recording}
          shape={shape}
          span={kept}
          kept={kept}
          height={WAVEFORM_HEIGHT}
        />
        <View style={styles.time}>
          <PlayTime recording={recording} />
        </View>
      </View>
      {children}
      <ButtonRow>
        <RowButton icon={Scissors} label="Trim" onPress={() => onTrim(recording.id)} />
        {shape?.performance && <OpenAsRemixButton recording={recording} onOpened={onOpenedAsRemix} />}
      </ButtonRow>
    </>
  );
}

export function RecordingRow({ recording, unfolded, onToggle, status, children, ...routes }: Props) {
  const { id, title } = recording;
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const handOver = useHandOver(recording);
  const closeDialog = () => setDialog(null);

  return (
    <UnfoldingRow
      name={title}
      unfolded={unfolded}
      onToggle={onToggle}
      summary={
        // A thumb goes for the title. Keyboards and screen readers have the row's arrow.
        <Pressable accessible={false} tabIndex={-1} onPress={onToggle}>
          <RecordingSummary recording={recording} onPlay={unfolded ? undefined : onToggle} />
          {status}
        </Pressable>
      }
    >
      <Unfolded recording={recording} {...routes}>
        {children}
      </Unfolded>
      <ButtonRow>
        <RowButton icon={Download} label="Save or send file" {...handOver} />
        <RowButton iconOnly icon={Pencil} label={`Rename ${title}`} onPress={() => setDialog('rename')} />
        <RowButton iconOnly icon={Trash2} label={`Delete ${title}`} onPress={() => setDialog('delete')} />
      </ButtonRow>
      {dialog === 'rename' && (
        <RenameSheet
          heading="Rename recording"
          current={title}
          onRename={(next) => recordings.change(id, { title: next })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${title}”?`}
          message="The recording will be gone from this device for good. Links that you have shared stay up."
          confirmLabel="Delete recording"
          onConfirm={() => {
            closeDialog();
            void deleteRecording(recording);
          }}
          onCancel={closeDialog}
        />
      )}
    </UnfoldingRow>
  );
}

const styles = StyleSheet.create({
  well: {
    backgroundColor: colors.well,
    borderRadius: radius.panel,
    paddingVertical: space.sm,
    gap: space.xs,
  },
  time: { paddingHorizontal: space.md },
});
