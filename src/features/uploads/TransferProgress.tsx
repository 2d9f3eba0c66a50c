import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { ProgressDisplay } from '@/components/ProgressDisplay';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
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
      <ProgressDisplay
        label="Upload"
        stage={fraction < 1 ? 'Sending' : 'Finishing'}
        figure={`${Math.floor(fraction * 100)}%`}
        large
        fraction={fraction}
      />
      <Text variant="small" color={colors.muted}>
        You can close this and go on playing. Keep the app open until it is sent.
      </Text>
      {/* Once the service has all of it, cancelling could only hide what happens next. */}
      {fraction < 1 && <Button destructive label="Cancel" onPress={cancel} />}
    </>
  );
}
