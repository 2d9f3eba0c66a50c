import { setTitle } from '@/services/remix/settingRules';
import { editRemix } from '../../remix/openRemix';
import { RenameSheet } from '../../remix/saved/RenameSheet';
import { closeSheet, useRemix } from '../studio';

export function RenameRemixSheet() {
  const current = useRemix((remix) => remix.title);
  return (
    <RenameSheet
      heading="Rename remix"
      current={current}
      onRename={(title) => editRemix(setTitle(title))}
      onClose={closeSheet}
    />
  );
}
