import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { Button } from '@/components/Button';
import { colors } from '@/config/theme';
import { MOVE_NAMES, type MoveName } from '@/services/core/remix/movePresets';
import { addMove, swapMove } from '@/services/core/remix/moveRules';
import type { Move } from '@/services/core/remix/schema';
import { editRemix } from '../../remix/openRemix';
import { show } from '../actions/action';
import { moveIcon } from '../actions/moveActions';
import { panelStyles as styles } from './panelStyles';

const ROWS = [MOVE_NAMES.slice(0, 4), MOVE_NAMES.slice(4)];

/** The presets. One takes the place of a move, or is added at a free bar. */
export function MoveChoices({ at }: { at: Move | number }) {
  function choose(name: MoveName) {
    const id = typeof at === 'number' ? uuid() : at.id;
    if (editRemix(typeof at === 'number' ? addMove(name, at, id) : swapMove(id, name))) show('move', id);
  }
  return (
    <View style={styles.rows}>
      {ROWS.map((names) => (
        <View key={names[0]} style={[styles.row, styles.tall]}>
          {names.map((name) => (
            <Button
              key={name}
              label={name}
              icon={moveIcon(name)}
              lit={typeof at === 'number' ? undefined : at.name === name}
              litColor={colors.text}
              onPress={() => choose(name)}
              style={styles.stacked}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
