import { useShallow } from 'zustand/react/shallow';
import { Lamp } from '@/components/Lamp';
import { colors } from '@/config/theme';
import { LampLine } from '../accounts/LampLine';
import { useTransfers } from '../accounts/transfers';
import { DESTINATION_FACTS, DESTINATIONS, keyOf, shares, type ShareRecord } from './shares';

function ShareLamp({ share: { id, status, destination } }: { share: ShareRecord }) {
  const percent = useTransfers((all) => Math.floor((all[id]?.fraction ?? 0) * 100));
  if (status === 'uploading') return <Lamp color={colors.readout} label={`Sending ${percent}%`} />;
  const { done, failed } = DESTINATION_FACTS[destination];
  return status === 'done' ? (
    <Lamp color={colors.success} label={done} />
  ) : (
    <Lamp color={colors.record} label={failed} />
  );
}

/** Under a recording's title: where it has been sent, and what is under way or has failed. */
export function ShareStatus({ recordingId }: { recordingId: string }) {
  const begun = shares.useRecords(
    useShallow((all) =>
      DESTINATIONS.flatMap((destination) => all.get(keyOf({ recordingId, destination })) ?? []).filter(
        ({ status }) => status !== 'pending',
      ),
    ),
  );
  if (begun.length === 0) return null;
  return (
    <LampLine>
      {begun.map((share) => (
        <ShareLamp key={share.id} share={share} />
      ))}
    </LampLine>
  );
}
