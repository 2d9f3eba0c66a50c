import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';
import { catalogue } from '../../catalogue/catalogue';
import { Cover } from '../../catalogue/Cover';

const SLEEVE = { cover: 44, gap: 2, size: 90 };
const SHELF_COVERS = 6;

/** Four of the artist's covers as one, or the first alone if there are fewer. */
export function Sleeve() {
  const { tracks } = catalogue();
  if (tracks.length < 4) return <Cover track={tracks[0]} size={SLEEVE.size} />;
  return (
    <View style={styles.sleeve}>
      {tracks.slice(0, 4).map((track) => (
        <Cover key={track.id} track={track} size={SLEEVE.cover} />
      ))}
    </View>
  );
}

/** The artist's covers in a row, for a wide window. */
export function CoverShelf({ width }: { width: number }) {
  const size = (width - (SHELF_COVERS - 1) * space.sm) / SHELF_COVERS;
  return (
    <View style={styles.row}>
      {catalogue()
        .tracks.slice(0, SHELF_COVERS)
        .map((track) => (
          <Cover key={track.id} track={track} size={size} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sleeve: { width: SLEEVE.size, flexDirection: 'row', flexWrap: 'wrap', gap: SLEEVE.gap },
  row: { flexDirection: 'row', gap: space.sm, marginBottom: space.sm },
});
