import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/Button';
import { zoomIn, zoomOut } from './viewport';

export function ZoomKeys({ style }: { style: ViewStyle }) {
  return (
    <View style={[styles.keys, style]}>
      <Button kind="flat" iconOnly icon={ZoomOut} label="Zoom out" onPress={zoomOut} />
      <Button kind="flat" iconOnly icon={ZoomIn} label="Zoom in" onPress={zoomIn} />
    </View>
  );
}

const styles = StyleSheet.create({ keys: { flexDirection: 'row', justifyContent: 'flex-end' } });
