import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LANE_COUNT } from '@/config/limits';
import { colors, partColors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { songBars } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { loopById, tracksInRemix } from '../../catalogue/catalogue';
import { Cover } from '../../catalogue/Cover';

/** Each clip as a stroke, gathered into one path for each colour. An empty lane is a faint line. */
function strokesOf(remix: Remix, bars: number): Map<string, string> {
  const paths = new Map<string, string>();
  const add = (color: string, stroke: string) => paths.set(color, (paths.get(color) ?? '') + stroke);
  remix.lanes.forEach(({ clips }, lane) => {
    if (clips.length === 0) add(colors.line, `M0 ${lane + 0.4}h${bars}v.2H0z`);
    for (const clip of clips) {
      const part = loopById(clip.loopId)?.partType;
      add(
        part ? partColors[part] : colors.outline,
        `M${clip.startBar} ${lane + 0.12}h${clip.bars}v.76H${clip.startBar}z`,
      );
    }
  });
  return paths;
}

/** The arrangement, drawn to fill its parent. */
export const RemixPicture = memo(function RemixPicture({ remix }: { remix: Remix }) {
  const bars = Math.max(1, songBars(remix));
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${bars} ${LANE_COUNT}`}
      preserveAspectRatio="none"
    >
      {Array.from(strokesOf(remix, bars), ([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
});

/** The arrangement in miniature, which tells remixes apart better than their titles do. A jam shows its cover. */
export function RemixThumbnail({ remix }: { remix: Remix }) {
  const jamTrack = songBars(remix) === 0 && tracksInRemix(remix)[0];
  if (jamTrack) return <Cover track={jamTrack} size={TOUCH_TARGET} />;
  return (
    <View style={styles.well}>
      <RemixPicture remix={remix} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
});
