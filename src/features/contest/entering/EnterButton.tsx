import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import { canRetry } from '../../uploads/uploadState';
import type { ContestEntry } from '../entries';

interface Props {
  entry: ContestEntry | undefined;
  refusal: string | null;
  onPress: () => void;
}

export function EnterButton({ entry, refusal, onPress }: Props) {
  const button = canRetry(entry?.upload)
    ? { icon: RotateCw, label: 'Retry entry' }
    : { icon: Trophy, label: 'Enter' };
  return (
    <View style={styles.dock}>
      {entry?.upload.status === 'uploading' ? (
        <Button label="Show progress" onPress={onPress} />
      ) : (
        <Button
          {...button}
          kind={refusal ? 'plain' : 'primary'}
          disabled={refusal !== null}
          onPress={onPress}
        />
      )}
      {refusal && (
        <Text variant="small" color={colors.muted} style={styles.refusal}>
          {refusal}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: space.xs },
  refusal: { textAlign: 'center' },
});
