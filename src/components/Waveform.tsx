import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { waveformPath } from './waveformPath';

interface Props {
  /** Levels from 0 to 1. */
  peaks: readonly number[];
  color: string;
  height: number;
  /** How many upright bars are drawn, however long the sound is. */
  bars: number;
  /** How tall silence is drawn. */
  thinnest?: number;
}

/** Fills its parent's width. */
export const Waveform = memo(function Waveform({ peaks, color, height, bars, thinnest }: Props) {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${bars} 1`} preserveAspectRatio="none">
      <Path d={waveformPath(peaks, bars, thinnest)} fill={color} />
    </Svg>
  );
});
