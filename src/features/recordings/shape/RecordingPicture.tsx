import { Image, StyleSheet, View } from 'react-native';
import { Waveform } from '@/components/Waveform';
import { colors, radius } from '@/config/theme';
import { services } from '../../runtime/services';
import type { Recording } from '../recordings';
import { tracksOf } from '../sources';
import { excerptOf } from '../trimmedSound';
import { contourOf } from './shape';
import { readPeaks, useFromFile } from './useShape';

const MOST_COVERS = 3;
const BAR_PITCH = 5;

/** Its tracks' covers side by side, its own the widest, over the outline of its sound. So no two are alike. */
export function RecordingPicture({ recording, size }: { recording: Recording; size: number }) {
  const peaks = useFromFile(recording, readPeaks);
  const tracks = tracksOf(recording).slice(0, MOST_COVERS);
  const bars = Math.round(size / BAR_PITCH);
  return (
    <View aria-hidden style={[styles.picture, { width: size, height: size }]}>
      <View style={styles.covers}>
        {tracks.map(({ id, coverAsset }, index) => (
          <Image
            key={id}
            alt=""
            source={services().packSource.coverSource(coverAsset)}
            style={{ flex: index === 0 ? 3 : 1, height: size }}
          />
        ))}
      </View>
      <View style={[styles.sound, tracks.length === 0 && { bottom: size / 4 }]}>
        <Waveform
          peaks={contourOf(peaks ?? [], excerptOf(recording), bars)}
          color={colors.text}
          height={size * (tracks.length === 0 ? 0.45 : 0.18)}
          bars={bars}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.button, overflow: 'hidden', backgroundColor: colors.well },
  covers: { flexDirection: 'row' },
  sound: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: '4%', backgroundColor: colors.scrim },
});
