import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { Track } from '@/services/core/pack/format';
import { catalogue } from './catalogue';
import { Cover } from './Cover';
import { TrackFacts } from './TrackFacts';

const COVER_SIZE = { tall: 300, beside: 96 };

interface Props {
  track: Track;
  /** Stands the cover above the words, for a column of its own. */
  tall: boolean;
  action: ReactNode;
  /** What to do on this page. */
  hint: string;
}

export function TrackHeading({ track, tall, action, hint }: Props) {
  return (
    <View style={[styles.heading, tall && styles.narrow]}>
      <View style={[styles.top, !tall && styles.row]}>
        <Cover track={track} size={tall ? COVER_SIZE.tall : COVER_SIZE.beside} />
        <View style={!tall && styles.wordsBeside}>
          <Text color={colors.muted} numberOfLines={2}>
            {[catalogue().artist, track.genre].filter(Boolean).join(' · ')}
          </Text>
          <TrackFacts track={track} />
        </View>
      </View>
      <View style={styles.actions}>{action}</View>
      <Text variant="small" color={colors.muted}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.md },
  narrow: { width: COVER_SIZE.tall },
  top: { gap: space.lg },
  row: { flexDirection: 'row' },
  wordsBeside: { flex: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: space.sm },
});
