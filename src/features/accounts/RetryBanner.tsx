import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { failureMessage } from './failureMessage';

interface Props {
  query: { error: Error | null; isFetching: boolean; refetch(): unknown };
  /** What is shown in the meantime. */
  note?: string;
}

/** Why something could not be read from a server, if it could not. */
export function RetryBanner({ query, note }: Props) {
  if (!query.error) return null;
  return (
    <Banner message={[failureMessage(query.error), note].filter(Boolean).join(' ')}>
      <Button label="Retry" busy={query.isFetching} onPress={() => query.refetch()} />
    </Banner>
  );
}
