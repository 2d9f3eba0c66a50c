import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { WarningRow } from '@/components/WarningRow';
import { describeUnreadable, type UnreadableRecord } from './unreadableRecords';

/** A record that cannot be read. Only the user removes a damaged one, and nobody one from a newer version. */
export function UnreadableRow({ noun, flaw, remove }: Pick<UnreadableRecord, 'noun' | 'flaw' | 'remove'>) {
  const [asking, setAsking] = useState(false);
  return (
    <WarningRow message={describeUnreadable({ noun, flaw })}>
      {flaw === 'damaged' && (
        <Button
          kind="flat"
          iconOnly
          icon={Trash2}
          label={`Delete damaged ${noun}`}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={`Delete the damaged ${noun}?`}
          message="What is left of it will be gone for good."
          confirmLabel="Delete"
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </WarningRow>
  );
}
