import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Slider } from '@/components/Slider';
import { clamp } from '@/config/clamp';
import { formatDuration } from '@/config/formatDuration';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { lengthMs } from '@/services/export/excerpt';
import { NO_VIDEO } from '@/services/export/job';
import type { Recording } from '../recordings/recordings';
import { PartsWaveform } from '../recordings/shape/PartsWaveform';
import { nearestIndex } from '../recordings/shape/shape';
import { AudioFilePanel } from './AudioFilePanel';
import { MAIN_BUTTON, Making, SendFile } from './SendFile';
import type { Video } from './useVideo';
import { VideoPreview } from './VideoPreview';

/** The preview takes the height that the rest of the sheet leaves, within these. */
const PREVIEW_HEIGHT = { min: 200, max: 420 };
const HEIGHT_OF_THE_REST = 436;

/** The trimmed recording, with a frame round the part that the video holds. */
function StartPicker({ video: { shape, span, excerpt, starts, videoMs, setStart } }: { video: Video }) {
  const [draggedMs, setDraggedMs] = useState<number>();
  const startMs = draggedMs ?? excerpt.startMs;
  const kept = { ...excerpt, startMs, endMs: startMs + videoMs };
  // The slider holds the frame's middle, so that the frame stays under the finger.
  const startAt = (middleMs: number) => starts[nearestIndex(starts, middleMs - videoMs / 2)];
  // An arrow key then moves it by a bar at least.
  const widestMs = Math.max(...starts.slice(1).map((each, index) => each - starts[index]));
  const stops = Math.floor(lengthMs(span) / widestMs) + 1;
  const toWidth = (ms: number, width: number) => (ms / lengthMs(span)) * width;
  return (
    <Slider
      label="Video starts at"
      scale={{ min: span.startMs, max: span.endMs, stops }}
      value={startMs + videoMs / 2}
      format={(middleMs) => formatDuration(startAt(middleMs) - span.startMs)}
      onChange={(middleMs) => setDraggedMs(startAt(middleMs))}
      onRelease={(middleMs) => {
        setDraggedMs(undefined);
        setStart(startAt(middleMs));
      }}
      renderTrack={() => (
        <PartsWaveform shape={shape} span={span} kept={kept} height={TOUCH_TARGET - space.sm}>
          {(width) => (
            <View
              style={[
                styles.frame,
                { left: toWidth(startMs - span.startMs, width) - 3, width: toWidth(videoMs, width) + 6 },
              ]}
            />
          )}
        </PartsWaveform>
      )}
      style={styles.picker}
    />
  );
}

/** For a video that is not ready: its progress, or the button that makes it. */
export function VideoStatus({ video: { state, cancel, remake } }: { video: Video }) {
  if (state.status === 'making') return <Making noun="video" share={state.share} onCancel={cancel} />;
  return (
    <>
      {state.status === 'failed' && <Banner message={`The video could not be made. ${state.message}`} />}
      <Button once kind="primary" label="Make video" onPress={remake} style={MAIN_BUTTON} />
    </>
  );
}

export function VideoPanel({ recording, video, text }: { recording: Recording; video: Video; text: string }) {
  const { state, lengths, starts } = video;
  const previewHeight = clamp(
    useWindowDimensions().height - HEIGHT_OF_THE_REST,
    PREVIEW_HEIGHT.min,
    PREVIEW_HEIGHT.max,
  );

  if (state.status === 'unsupported') {
    return (
      <>
        <Banner message={`${NO_VIDEO} You can send the sound as an M4A file instead.`} />
        <AudioFilePanel recording={recording} text={text} />
      </>
    );
  }
  return (
    <>
      <VideoPreview
        recording={recording}
        file={state.status === 'ready' ? state.file : null}
        height={previewHeight}
      />
      {lengths.length > 1 && (
        <Choices label="Length" choices={lengths} value={video.videoMs} onChange={video.setLength} />
      )}
      {starts.length > 1 && <StartPicker video={video} />}
      {state.status === 'ready' ? (
        <SendFile file={state.file} noun="video" text={text} />
      ) : (
        <VideoStatus video={video} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: TOUCH_TARGET + space.sm, backgroundColor: colors.well, borderRadius: radius.button },
  frame: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.button,
  },
});
