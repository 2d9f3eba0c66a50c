import Gift from 'lucide-react-native/icons/gift';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import type { Contest } from '@/services/core/contract/contest';
import { services } from '../../runtime/services';

export function Prize({
  contest: { prize, prizePicture },
}: {
  contest: Pick<Contest, 'prize' | 'prizePicture'>;
}) {
  // Offline, the words stand alone.
  const [failedPicture, setFailedPicture] = useState<string>();
  return (
    <View style={styles.prize}>
      <View style={styles.line}>
        <Gift size={28} color={colors.readout} aria-hidden />
        <View style={styles.words}>
          <Text variant="legend" color={colors.muted}>
            The prize
          </Text>
          <Text variant="item">{prize}</Text>
        </View>
      </View>
      {prizePicture && prizePicture !== failedPicture && (
        <Image
          accessible
          alt="A picture of the prize"
          aria-label="A picture of the prize"
          source={{ uri: services().online.server.url + prizePicture }}
          resizeMode="contain"
          onError={() => setFailedPicture(prizePicture)}
          style={styles.picture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prize: { borderRadius: radius.panel, backgroundColor: colors.panel, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 3 / 2, maxHeight: 320, backgroundColor: colors.well },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  words: { flex: 1, gap: 2 },
});
