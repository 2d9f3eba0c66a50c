import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useTitleField } from './useTitleField';

interface Props {
  heading: string;
  current: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameSheet({ heading, current, onRename, onClose }: Props) {
  const { title, field } = useTitleField(current);
  const [asking, setAsking] = useState(false);
  const typedSomething = ![current, ''].includes(field.value.trim());

  function save() {
    if (title === undefined) return;
    onRename(title);
    onClose();
  }

  return (
    <Sheet title={heading} onClose={typedSomething ? () => setAsking(true) : onClose}>
      <TextField {...field} autoFocus onSubmitEditing={save} />
      <Button kind="primary" label="Save" disabled={title === undefined} onPress={save} />
      {asking && (
        <ConfirmDialog
          title="Leave without renaming?"
          message={`The title will stay “${current}”.`}
          confirmLabel="Leave"
          onConfirm={onClose}
          onCancel={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
