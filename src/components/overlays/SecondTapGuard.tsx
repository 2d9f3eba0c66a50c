import { StyleSheet, View } from 'react-native';
import { without } from './areas';
import { useGuarded } from './secondTaps';

/** Lies over whatever is guarded, and takes its touches. Keyboards and screen readers pass it by. */
export function SecondTapGuard() {
  const { guards, holes } = useGuarded();
  if (guards.length === 0) return null;
  return (
    <View aria-hidden testID="second-tap guard" style={styles.screen}>
      {guards
        .flatMap(({ area, hasHoles }) => without(area, hasHoles ? holes : []))
        .map(({ left, top, right, bottom }, index) => (
          <View
            key={index}
            style={[styles.piece, { left, top, width: right - left, height: bottom - top }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  piece: {
    position: 'absolute',
    // On Android, gestures pass through a view that has no background.
    backgroundColor: '#00000001',
    // Or the second half of a double click selects text from here to the end of the page.
    userSelect: 'none',
  },
});
