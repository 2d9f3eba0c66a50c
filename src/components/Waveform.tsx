import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { waveformPath } from './waveformPath';

interface Props {
  /** Levels from 0 to 1. */
  peaks: readonly number[];
  color: string;
  height: number;
  width?: number;
  maxBars?: number;
}

/** Fills its parent's width unless given one. */
export const Waveform = memo(function Waveform({ peaks, color, height, width, maxBars = 64 }: Props) {
  const { path, bars } = waveformPath(peaks, maxBars);
  return (
    <Svg
      aria-hidden
      width={width ?? '100%'}
      height={height}
      viewBox={`0 0 ${bars} 1`}
      preserveAspectRatio="none"
    >
      <Path d={path} fill={color} />
    </Svg>
  );
});
