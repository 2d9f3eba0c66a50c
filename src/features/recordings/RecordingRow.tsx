import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { ButtonRow, RowButton } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { UnfoldingRow } from '@/components/UnfoldingRow';
import { RenameSheet } from '../remix/saved/RenameSheet';
import { deleteRecording, handOverRecording } from './recordingActions';
import { recordings, type Recording } from './recordings';
import { RecordingSummary } from './RecordingSummary';
import { TakeScrubber } from './TakeScrubber';

const WAVEFORM_HEIGHT = 48;

interface Props {
  recording: Recording;
  unfolded: boolean;
  onToggle: () => void;
  /** Shown under the title, folded or not. */
  status: ReactNode;
  /** Keys that other features add. */
  children: ReactNode;
}

export function RecordingRow({ recording, unfolded, onToggle, status, children }: Props) {
  const { id, title } = recording;
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const [copying, setCopying] = useState(false);
  const closeDialog = () => setDialog(null);

  async function handOver() {
    setCopying(true);
    await handOverRecording(recording);
    setCopying(false);
  }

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
      <TakeScrubber recording={recording} height={WAVEFORM_HEIGHT} />
      {children}
      <ButtonRow>
        <RowButton
          icon={Download}
          label="Save or send file"
          busy={copying}
          disabled={copying}
          onPress={handOver}
        />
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
