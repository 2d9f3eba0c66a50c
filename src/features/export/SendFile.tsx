import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { showNotice } from '@/components/notices';
import { SegmentMeter } from '@/components/SegmentMeter';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { ExportedFile } from '@/services/export/Exporter';
import { services } from '../runtime/services';

interface Props {
  file: ExportedFile;
  /** Such as "video". */
  noun: string;
  text: string;
}

/** A browser opens its share sheet only straight from a press, so this is shown once the file is made. */
export function SendFile({ file, noun, text }: Props) {
  const { canShare, send, download } = services().exporter;
  const shareable = canShare(file);

  const noticeSaved = () => showNotice(`“${file.name}” is going to your downloads.`);

  async function share() {
    const outcome = await send(file, text).catch(() =>
      showNotice('The share sheet did not open. Try again.'),
    );
    if (outcome === 'saved') noticeSaved();
    if (outcome === 'textCopied') showNotice('The credit and link are copied, to paste in your post.');
  }

  function save() {
    download?.(file);
    noticeSaved();
  }

  return (
    <View style={styles.row}>
      {shareable && (
        <Button
          once
          kind="primary"
          icon={Share2}
          label={`Send ${noun}`}
          onPress={share}
          style={styles.main}
        />
      )}
      {download && (
        <Button
          once
          kind={shareable ? 'plain' : 'primary'}
          iconOnly={shareable}
          icon={Download}
          label={`Download ${noun}`}
          onPress={save}
          style={shareable ? styles.side : styles.main}
        />
      )}
    </View>
  );
}

/** Stands where `SendFile` will. */
export function Making({ noun, share, onCancel }: { noun: string; share: number; onCancel: () => void }) {
  const label = `Making the ${noun}`;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View aria-hidden style={styles.words}>
          <Text variant="legend" color={colors.muted}>
            {label}
          </Text>
          <Text variant="readout" color={colors.readout}>
            {Math.floor(share * 100)}%
          </Text>
        </View>
        <SegmentMeter label={label} fraction={share} height={20} />
      </View>
      <Button once label="Cancel" onPress={onCancel} style={styles.side} />
    </View>
  );
}

export const MAIN_BUTTON = { minHeight: 52 };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { ...MAIN_BUTTON, flex: 1 },
  side: { ...MAIN_BUTTON, minWidth: 52 },
  progress: { flex: 1, gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
