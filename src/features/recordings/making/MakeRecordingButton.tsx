import DiscAlbum from 'lucide-react-native/icons/disc-album';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/Button';
import { makeRecording } from './makeRecording';

export const MakeRecordingButton = ({ style }: { style?: StyleProp<ViewStyle> }) => (
  <Button
    kind="flat"
    icon={DiscAlbum}
    label="Make recording"
    onPress={() => void makeRecording()}
    style={style}
  />
);
