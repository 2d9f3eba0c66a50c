import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { shareText } from './shareText';

export const links = {
  /** False if the system would not allow it. */
  copy: (text: string): Promise<boolean> => setStringAsync(text),
  open: (url: string): Promise<void> => Linking.openURL(url),
  /** Opens the system's share sheet. Null where there is none, as in some desktop browsers. */
  share: shareText,
};
