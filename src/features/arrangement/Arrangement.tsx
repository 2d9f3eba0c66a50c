import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setTitle } from '@/services/core/remix/settingRules';
import { useRemix } from '../remix/currentRemix';
import { editRemix } from '../remix/openRemix';
import { RenameSheet } from '../remix/saved/RenameSheet';
import { Grid } from './grid/Grid';
import { EditSheet } from './sheets/EditSheet';
import { LoopPicker } from './sheets/LoopPicker';
import { PlaceSheet } from './sheets/PlaceSheet';
import { closeSheet, useStudio, type SheetName } from './studio';
import { useShortcuts } from './useShortcuts';

function RenameRemixSheet() {
  const current = useRemix((remix) => remix.title);
  return (
    <RenameSheet
      heading="Rename remix"
      current={current}
      onRename={(title) => editRemix(setTitle(title))}
      onClose={closeSheet}
    />
  );
}

const SHEETS: Record<SheetName, ReactNode> = {
  addLoops: <LoopPicker title="Add loops" onClose={closeSheet} />,
  place: <PlaceSheet />,
  edit: <EditSheet />,
  // The Studio shows it in the view's place.
  mixer: null,
  rename: <RenameRemixSheet />,
};

/** A recording that ends by itself opens Review, which a sheet left open would cover. */
const closeOnLeaving = () => closeSheet;

export function OpenSheet() {
  useFocusEffect(closeOnLeaving);
  const name = useStudio((state) => state.sheet);
  return name && SHEETS[name];
}

/** The open remix's grid. It fills the space that it is given. */
export function Arrangement() {
  const remixId = useRemix((remix) => remix.id);
  useShortcuts();
  useEffect(() => () => useStudio.setState(useStudio.getInitialState()), [remixId]);
  return (
    <View style={styles.arrangement}>
      <Grid key={remixId} />
    </View>
  );
}

const styles = StyleSheet.create({ arrangement: { flex: 1 } });
