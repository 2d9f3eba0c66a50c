import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { movingStyle } from '@/components/movingStyle';
import { Text } from '@/components/Text';
import { Waveform } from '@/components/Waveform';
import { colors, radius, space } from '@/config/theme';
import type { Loop } from '@/services/core/pack/format';
import { waveformOf } from '@/services/core/pack/loopDetails';
import { catalogue, loopById } from '../catalogue/catalogue';
import { Cover } from '../catalogue/Cover';
import { PARTS } from '../catalogue/parts';
import { useLiveLanes } from '../transport/liveLanes';
import { laneLevels, laneProgress } from '../transport/liveValues';
import { Blink } from './Blink';
import { PAD_SIZES, type PadSize } from './padSizes';
import type { PadState } from './padStates';

const RING = 3;
const GLOW_STEPS = 4;
const BRIGHTEST_GLOW = 0.32;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MISSING = { color: colors.muted, icon: TriangleAlert };

export const lookOf = (loopId: string) => {
  const partType = loopById(loopId)?.partType;
  return partType ? PARTS[partType] : MISSING;
};

interface Props {
  loopId: string;
  state: PadState;
  size: PadSize;
  silenced: boolean;
  shortcut?: string;
}

/** Dark in its part's colour at rest, and lit from within while it sounds. */
export const PadFace = memo(function PadFace({ loopId, state, size, silenced, shortcut }: Props) {
  const entry = catalogue().entries.get(loopId);
  const { color, icon } = lookOf(loopId);
  const { long, disc, fontSize, padding, waveHeight } = PAD_SIZES[size];
  const sounding = state === 'playing' || state === 'stopping';
  const lit = sounding && !silenced;
  const ink = lit ? colors.ink : color;
  const waiting = state === 'queued' ? Play : state === 'stopping' ? Square : null;
  const Glyph = waiting ?? (silenced ? VolumeOff : icon);
  const roomy = fontSize > 16;
  const mark = (
    <View style={styles.mark}>
      {shortcut && roomy && (
        <Text variant="readout" color={ink}>
          {shortcut.toUpperCase()}
        </Text>
      )}
      <Glyph size={roomy ? 18 : 14} color={ink} fill={Glyph === waiting ? ink : 'none'} />
    </View>
  );
  const cover = (
    <View style={styles.cover}>
      <View style={styles.disc}>{entry && <Cover track={entry.track} size={disc - 2 * (RING + 1)} />}</View>
      {sounding && <Ring loopId={loopId} size={disc} color={ink} />}
    </View>
  );
  const wave = entry && waveHeight > 0 && (
    <Wave
      loop={entry.loop}
      color={lit ? `${colors.ink}99` : `${color}80`}
      height={waveHeight}
      bars={roomy ? 40 : 20}
    />
  );
  const name = (
    <Text
      variant="item"
      color={lit ? colors.ink : colors.text}
      numberOfLines={size === 'long' ? 2 : 1}
      maxFontSizeMultiplier={1.15}
      style={[long && styles.fill, { fontSize, lineHeight: fontSize + 3 }]}
    >
      {(!roomy && entry?.loop.label) || (entry?.loop.name ?? 'Missing')}
    </Text>
  );

  return (
    <View
      aria-hidden
      style={[
        styles.face,
        long && styles.long,
        { padding, gap: long ? padding : 0, backgroundColor: lit ? color : `${color}24` },
      ]}
    >
      {lit && <Glow loopId={loopId} />}
      {state === 'queued' && <Blink style={{ backgroundColor: `${color}59` }} />}
      {state === 'stopping' && <Blink style={styles.fading} />}
      {long ? (
        <>
          {cover}
          <View style={styles.words}>
            <View style={styles.top}>
              {name}
              {mark}
            </View>
            {wave}
          </View>
        </>
      ) : (
        <>
          <View style={styles.top}>
            {cover}
            {mark}
          </View>
          {wave}
          {name}
        </>
      )}
      {state === 'queued' && <View style={[styles.outline, { borderColor: color }]} />}
    </View>
  );
});

function Wave({ loop, ...look }: { loop: Loop; color: string; height: number; bars: number }) {
  const peaks = useMemo(() => waveformOf(loop), [loop]);
  return <Waveform peaks={peaks} {...look} />;
}

/** A clip of the loop may sound in another lane than its pad's. */
const useSoundingLane = (loopId: string) =>
  useLiveLanes(({ lanes }) =>
    Math.max(
      0,
      lanes.findIndex((lane) => lane.loopId === loopId),
    ),
  );

/** Brightens with the lane's level, so that each pad beats with its own sound. */
function Glow({ loopId }: { loopId: string }) {
  const level = laneLevels[useSoundingLane(loopId)];
  const still = useReducedMotion();
  const step = useDerivedValue(() => (still ? 0 : Math.round(GLOW_STEPS * Math.min(1, 2 * level.get()))));
  const glow = useAnimatedStyle(() => ({ opacity: (BRIGHTEST_GLOW * step.get()) / GLOW_STEPS }));
  return <Animated.View style={[styles.glow, glow]} />;
}

function Ring({ loopId, size, color }: { loopId: string; size: number; color: string }) {
  const progress = laneProgress[useSoundingLane(loopId)];
  const around = Math.PI * (size - RING);
  const drawn = useAnimatedProps(() => ({ strokeDashoffset: around * (1 - progress.get()) }));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - RING) / 2,
    fill: 'none',
    stroke: color,
    strokeWidth: RING,
  };
  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} strokeOpacity={0.2} />
        <AnimatedCircle {...circle} strokeDasharray={[around, around]} animatedProps={drawn} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    borderRadius: radius.button,
    borderBottomWidth: 3,
    borderBottomColor: colors.lip,
    overflow: 'hidden',
  },
  glow: { ...movingStyle, position: 'absolute', inset: 0, backgroundColor: colors.text },
  fading: { backgroundColor: `${colors.ink}4D` },
  outline: { position: 'absolute', inset: 0, borderRadius: radius.button, borderWidth: 2 },
  top: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  disc: { borderRadius: 99, overflow: 'hidden' },
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
  long: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
  fill: { flex: 1 },
  cover: { padding: RING + 1 },
  mark: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
