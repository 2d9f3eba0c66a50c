import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SegmentMeter } from '@/components/SegmentMeter';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { useTransfers, watchedUploads } from './transfers';

export function TransferProgress({ uploadId }: { uploadId: string }) {
  const transfer = useTransfers((all) => all[uploadId]);
  useEffect(() => {
    watchedUploads.add(uploadId);
    return () => void watchedUploads.delete(uploadId);
  }, [uploadId]);

  if (!transfer) return <Text color={colors.muted}>Another tab is sending this recording.</Text>;
  const { fraction, cancel } = transfer;
  return (
    <>
      <View style={styles.display}>
        <View style={styles.line}>
          <Text variant="legend" color={colors.muted} aria-live="polite">
            {fraction < 1 ? 'Sending' : 'Finishing'}
          </Text>
          <Text variant="readout" color={colors.readout} aria-hidden style={styles.percent}>
            {Math.floor(fraction * 100)}%
          </Text>
        </View>
        <SegmentMeter label="Upload" fraction={fraction} height={28} />
      </View>
      <Text variant="small" color={colors.muted}>
        You can close this and go on playing. Keep the app open until it is sent.
      </Text>
      {/* Once the service has all of it, cancelling could only hide what happens next. */}
      {fraction < 1 && <Button destructive label="Cancel" onPress={cancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  display: { padding: space.lg, gap: space.sm, borderRadius: radius.panel, backgroundColor: colors.well },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  percent: { fontSize: 32, lineHeight: 36 },
});
