import { WarningRow } from '@/components/WarningRow';
import { SAVE_FAILED_MESSAGE, useFailingWrites } from './pendingWrites';
import { useUnreadableRecords } from './unreadableRecords';
import { UnreadableRow } from './UnreadableRow';

export function StorageWarnings() {
  const failing = useFailingWrites((count) => count > 0);
  const unreadable = useUnreadableRecords();
  return (
    <>
      {failing && <WarningRow message={SAVE_FAILED_MESSAGE} />}
      {unreadable.map(({ key, noun, flaw, remove }) => (
        <UnreadableRow key={key} noun={noun} flaw={flaw} remove={remove} />
      ))}
    </>
  );
}
