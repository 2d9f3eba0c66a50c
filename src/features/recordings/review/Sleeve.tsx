import { Image, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { services } from '../../runtime/services';
import type { Recording } from '../recordings';
import { RecordingPicture } from '../shape/RecordingPicture';
import { tracksOf } from '../sources';
import { takeCredit } from '../takeCredit';

/** The recording's picture in the light of its cover, and the credit that goes wherever it does. */
export function Sleeve({ recording, size }: { recording: Recording; size: number }) {
  const [track] = tracksOf(recording);
  return (
    <View style={styles.sleeve}>
      {track && (
        <Image
          aria-hidden
          alt=""
          blurRadius={40}
          source={services().packSource.coverSource(track.coverAsset)}
          style={styles.light}
        />
      )}
      <View style={styles.picture}>
        <RecordingPicture recording={recording} size={size} />
      </View>
      <Text variant="small" style={styles.credit}>
        {takeCredit().line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sleeve: { borderRadius: radius.panel, overflow: 'hidden', backgroundColor: colors.panel },
  light: { position: 'absolute', width: '140%', height: '140%', left: '-20%', top: '-20%', opacity: 0.6 },
  picture: { alignItems: 'center', padding: space.md },
  credit: {
    textAlign: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: colors.scrim,
  },
});
