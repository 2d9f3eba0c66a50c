import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonRow, RowButton } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatMoment } from '@/components/formatMoment';
import { showNotice } from '@/components/notices';
import { OncePressable } from '@/components/OncePressable';
import { RowSummary } from '@/components/RowSummary';
import { UnfoldingRow } from '@/components/UnfoldingRow';
import { formatDuration } from '@/config/formatDuration';
import { colors } from '@/config/theme';
import { songDurationMs } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { UnreadableRow } from '../../runtime/UnreadableRow';
import { jamSize } from '../jamSize';
import { useOpenRemix } from '../openRemix';
import { openSavedRemix } from './autosave';
import { deleteRemix, duplicateRemix, renameRemix } from './remixActions';
import { RemixThumbnail } from './RemixThumbnail';
import { RenameSheet } from './RenameSheet';
import { remixKind, remixOf, type ListedRemix } from './savedRemixes';

interface Props {
  listed: ListedRemix;
  unfolded: boolean;
  onToggle: () => void;
  onOpened: () => void;
  /** For what belongs to the remix but is kept by other features. */
  onDeleting: (remixId: string) => void;
  renderButton: (remix: Remix) => ReactNode;
}

export function RemixRow({ listed, unfolded, onToggle, onOpened, onDeleting, renderButton }: Props) {
  const { id, title } = listed;
  const remix = remixOf(listed);
  const isOpen = useOpenRemix((state) => state.remix?.id === id);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  async function open() {
    if (await openSavedRemix(id)) onOpened();
    else showNotice(`“${title}” could not be opened. Restart the app and try again.`);
  }

  function remove() {
    onDeleting(id);
    void deleteRemix(id);
  }

  if (!remix) return <UnreadableRow noun={remixKind.noun} flaw="damaged" remove={remove} />;
  const facts = [formatMoment(remix.updatedAt), jamSize(remix) ?? formatDuration(songDurationMs(remix))];
  return (
    <UnfoldingRow
      name={title}
      unfolded={unfolded}
      onToggle={onToggle}
      summary={
        <OncePressable
          role="button"
          aria-label={`Open ${title}`}
          accessibilityHint={facts.join(', ')}
          onPress={open}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <RowSummary
            lead={<RemixThumbnail remix={remix} />}
            title={title}
            facts={facts}
            badge={isOpen ? 'In the Studio' : undefined}
          />
        </OncePressable>
      }
    >
      <ButtonRow>
        {renderButton(remix)}
        <RowButton
          icon={Pencil}
          label="Rename"
          aria-label={`Rename ${title}`}
          onPress={() => setDialog('rename')}
        />
        <RowButton
          icon={Copy}
          label="Duplicate"
          aria-label={`Duplicate ${title}`}
          once
          onPress={() => duplicateRemix(remix)}
        />
        <RowButton iconOnly icon={Trash2} label={`Delete ${title}`} onPress={() => setDialog('delete')} />
      </ButtonRow>
      {dialog === 'rename' && (
        <RenameSheet
          heading="Rename remix"
          current={title}
          onRename={(next) => renameRemix(id, next)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${title}”?`}
          message="Its arrangement will be gone for good. Recordings made from it are kept."
          confirmLabel="Delete remix"
          onConfirm={remove}
          onCancel={closeDialog}
        />
      )}
    </UnfoldingRow>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: colors.button } });
