import { showNotice } from '@/components/notices';
import type { Flaw } from '@/services/storage/recordKind';
import { launchStore } from './launchState';

export interface UnreadableRecord {
  key: string;
  noun: string;
  flaw: Flaw;
  remove: () => void;
}

export const useUnreadableRecords = launchStore<UnreadableRecord[]>(() => []);

export const describeUnreadable = ({ noun, flaw }: Pick<UnreadableRecord, 'noun' | 'flaw'>): string =>
  flaw === 'newer'
    ? `One ${noun} was saved by a newer version of the app. Update the app to open it.`
    : `One ${noun} is damaged and cannot be opened. It has been left as it is.`;

export function reportUnreadable(record: UnreadableRecord): void {
  useUnreadableRecords.setState(
    (records) => [...records.filter(({ key }) => key !== record.key), record],
    true,
  );
  showNotice(describeUnreadable(record));
}

export function forgetUnreadable(key: string): void {
  const records = useUnreadableRecords.getState();
  const rest = records.filter((record) => record.key !== key);
  if (rest.length < records.length) useUnreadableRecords.setState(rest, true);
}
