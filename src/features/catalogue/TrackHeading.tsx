import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { Track } from '@/services/pack/format';
import { catalogue } from './catalogue';
import { Cover } from './Cover';
import { TrackFacts } from './TrackFacts';

interface Props {
  track: Track;
  /** Stands the cover above the words, for a column of its own. */
  tall: boolean;
  action: ReactNode;
}

export function TrackHeading({ track, tall, action }: Props) {
  return (
    <View style={tall ? styles.column : styles.row}>
      <Cover track={track} size={tall ? 300 : 116} />
      <View style={tall ? styles.wordsBelow : styles.wordsBeside}>
        <View>
          <Text color={colors.muted} numberOfLines={2}>
            {catalogue().artist}
          </Text>
          <TrackFacts track={track} />
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg },
  column: { gap: space.lg, width: 300 },
  wordsBeside: { flex: 1, justifyContent: 'space-between', gap: space.md },
  wordsBelow: { gap: space.lg },
});
