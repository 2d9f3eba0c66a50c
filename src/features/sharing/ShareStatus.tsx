import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Lamp } from '@/components/Lamp';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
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
    <View style={styles.line}>
      {begun.map((share) => (
        <ShareLamp key={share.id} share={share} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    // In line with the title, past the play key.
    paddingLeft: space.lg + TOUCH_TARGET + space.md,
    marginTop: -space.xs,
    paddingBottom: space.sm,
  },
});
