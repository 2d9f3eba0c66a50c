import { colors } from '@/config/theme';
import { UploadLamp } from '../../uploads/UploadLamp';
import { wasRefused } from '../../uploads/uploadState';
import { receiptOf, type ContestEntry } from '../entries';

/** Only the judges reject an entry. One that the server would not take was never entered. */
const VERDICTS = {
  submitted: { color: colors.success, label: 'Submitted' },
  rejected: { color: colors.record, label: 'Rejected' },
  winner: { color: colors.readout, label: 'Winner' },
};

export function EntryLamp({ entry, prefix }: { entry: ContestEntry; prefix?: string }) {
  const { color, label } = VERDICTS[receiptOf(entry)?.status ?? 'submitted'];
  const words = {
    uploading: 'Submitting',
    failed: wasRefused(entry.upload) ? 'Not entered' : 'Failed',
    done: label,
  };
  return (
    <UploadLamp uploadId={entry.id} upload={entry.upload} words={words} doneColor={color} prefix={prefix} />
  );
}
