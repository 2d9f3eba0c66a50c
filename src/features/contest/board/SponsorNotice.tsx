import { Platform } from 'react-native';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';

// Apple's rules ask for its name here, and forbid an iOS app to name another store.
const NOTICE = Platform.select({
  ios: 'Apple is not a sponsor of this contest and is not involved in it in any manner.',
  android: 'Google is not a sponsor of this contest and is not involved in it in any manner.',
  default: 'No app store is a sponsor of this contest or involved in it in any manner.',
});

export const SponsorNotice = () => (
  <Text variant="small" color={colors.muted}>{`Entry is free. ${NOTICE}`}</Text>
);
