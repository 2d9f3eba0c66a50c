import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/config/theme';
import { RetryBanner } from './RetryBanner';

/** Stands in for what a server has yet to send: the wait, or why it did not come. */
export const Awaiting = ({ query }: Pick<ComponentProps<typeof RetryBanner>, 'query'>) =>
  query.error ? (
    <RetryBanner query={query} />
  ) : (
    <ActivityIndicator color={colors.accent} aria-label="Loading" />
  );
