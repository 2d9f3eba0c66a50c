import { LampLine } from '../../uploads/LampLine';
import { begunEntries, entries } from '../entries';
import { EntryLamp } from './EntryLamp';

/** Under a recording's title: how it stands in the latest contest that it was entered in. */
export function EnteredStatus({ recordingId }: { recordingId: string }) {
  const entry = entries.useRecords((all) =>
    begunEntries(all).find((each) => each.recordingId === recordingId),
  );
  if (!entry) return null;
  return (
    <LampLine>
      <EntryLamp entry={entry} prefix="Contest: " />
    </LampLine>
  );
}
