import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow, RowButton } from '@/components/ButtonRow';
import { SegmentMeter } from '@/components/SegmentMeter';
import { megabytes } from '@/config/megabytes';
import { space } from '@/config/theme';
import { backUp, saveBackup, useBackupWork } from './backupWork';

/** Back up, then its progress, then Save. `children` stand beside it while nothing is under way. */
export function BackupButtons({ children }: { children?: ReactNode }) {
  const work = useBackupWork();
  if (work.step === 'working') {
    return (
      <View style={styles.working}>
        <View style={styles.meter}>
          <SegmentMeter label={work.label} fraction={work.fraction} height={20} />
        </View>
        <Button destructive label="Cancel" onPress={work.cancel} />
      </View>
    );
  }
  return (
    <ButtonRow>
      {work.step === 'ready' ? (
        <RowButton
          once
          kind="primary"
          icon={Download}
          label={`Save backup, ${megabytes(work.file.sizeBytes)}`}
          onPress={() => saveBackup(work.file)}
        />
      ) : (
        <RowButton icon={Archive} label="Back up" onPress={backUp} />
      )}
      {children}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  working: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1 },
});
