import { Lamp } from '@/components/Lamp';
import { colors } from '@/config/theme';
import { useTransfers } from '../../accounts/transfers';
import type { ContestEntry } from '../entries';

const LAMPS = {
  draft: { color: colors.muted, label: 'Not sent' },
  submitting: { color: colors.readout, label: 'Submitting' },
  submitted: { color: colors.success, label: 'Submitted' },
  rejected: { color: colors.record, label: 'Rejected' },
  winner: { color: colors.readout, label: 'Winner' },
  failed: { color: colors.record, label: 'Failed' },
} satisfies Record<ContestEntry['status'], object>;

export function EntryLamp({ entry: { id, status }, prefix = '' }: { entry: ContestEntry; prefix?: string }) {
  const fraction = useTransfers((all) => all[id]?.fraction);
  const { color, label } = LAMPS[status];
  const progress = status === 'submitting' && fraction ? ` ${Math.floor(fraction * 100)}%` : '';
  return <Lamp color={color} label={prefix + label + progress} />;
}
