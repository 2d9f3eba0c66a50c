import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import type { Track } from '@/services/core/pack/format';
import { loopIdsOf } from '@/services/core/remix/extent';
import { catalogue } from '../catalogue/catalogue';
import { Cover } from '../catalogue/Cover';
import { remixOf, savedRemixes } from '../remix/saved/savedRemixes';
import type { Recording } from './recordings';
import { takeCredit } from './takeCredit';

const MOST_COVERS = 3;

function tracksOf(remixId: string | null): Track[] {
  const listed = remixId === null ? undefined : savedRemixes.get(remixId);
  const remix = listed && remixOf(listed);
  const loopIds = remix ? [...loopIdsOf(remix)] : [];
  return [...new Set(loopIds.flatMap((loopId) => catalogue().entries.get(loopId)?.track ?? []))];
}

/** The covers of the tracks that a take was made from, and the credit that goes wherever it does. */
export function TakeSources({ recording: { remixId } }: { recording: Recording }) {
  const tracks = useMemo(() => tracksOf(remixId), [remixId]);
  return (
    <View style={styles.sources}>
      {tracks.slice(0, MOST_COVERS).map((track) => (
        <Cover key={track.id} track={track} size={TOUCH_TARGET} />
      ))}
      <Text variant="small" color={colors.muted} style={styles.credit}>
        {takeCredit().line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  credit: { flex: 1 },
});
