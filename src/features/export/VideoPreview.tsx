import { useVideoPlayer, VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import type { ExportedFile } from '@/services/export/Exporter';
import { VIDEO_SIZE } from '@/services/export/job';
import { silenceOthers } from '../recordings/playback';
import type { Recording } from '../recordings/recordings';
import { RecordingPicture } from '../recordings/shape/RecordingPicture';

type Size = { width: number; height: number };

/** It begins silent: the sheet may have been opened anywhere. */
function Playing({ file, size }: { file: ExportedFile; size: Size }) {
  const [playing, setPlaying] = useState(!useReducedMotion());
  const [muted, setMuted] = useState(true);
  const player = useVideoPlayer(file.uri);
  useEffect(() => {
    Object.assign(player, { loop: true, muted });
    if (playing) player.play();
    else player.pause();
  }, [player, playing, muted]);

  function toggleSound() {
    if (muted) silenceOthers();
    setMuted(!muted);
    setPlaying(playing || muted);
  }

  return (
    <>
      <View style={styles.side}>
        <Text variant="readout" color={colors.muted} numberOfLines={1} style={styles.size}>
          {Math.max(1, Math.round(file.sizeBytes / 1e6))} MB
        </Text>
      </View>
      <View accessible role="img" aria-label="The video" style={[styles.screen, size]}>
        <VideoView
          player={player}
          playsInline
          nativeControls={false}
          surfaceType="textureView"
          style={size}
        />
      </View>
      <View style={[styles.side, styles.buttons]}>
        <Button
          iconOnly
          solidIcon
          icon={playing ? Pause : Play}
          label={playing ? 'Pause video' : 'Play video'}
          onPress={() => setPlaying(!playing)}
        />
        <Button
          iconOnly
          icon={muted ? VolumeX : Volume2}
          label="Sound"
          lit={!muted}
          litColor={colors.text}
          onPress={toggleSound}
        />
      </View>
    </>
  );
}

/** The very file that will be sent, or the recording's picture until there is one. */
export function VideoPreview({
  recording,
  file,
  height,
}: {
  recording: Recording;
  file: ExportedFile | null;
  height: number;
}) {
  const size = { height, width: Math.round((height * VIDEO_SIZE.width) / VIDEO_SIZE.height) };
  return (
    <View style={styles.preview}>
      {file ? (
        <Playing key={file.uri} file={file} size={size} />
      ) : (
        <View style={[styles.screen, size]}>
          <RecordingPicture recording={recording} size={Math.round(size.width * 0.6)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-end', gap: space.sm },
  screen: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.well,
  },
  side: { flex: 1 },
  size: { textAlign: 'right', fontSize: 14 },
  buttons: { alignItems: 'flex-start', gap: space.sm },
});
