// The open remix, for the parts of the Studio, which show only while there is one.
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { useOpenRemix } from './openRemix';

// A remix closes a moment before the Studio's parts are unmounted.
const CLOSED = createRemix();

export const currentRemix = (): Remix => useOpenRemix.getState().remix ?? CLOSED;

export const useRemix = <Fact>(select: (remix: Remix) => Fact): Fact =>
  useOpenRemix((state) => select(state.remix ?? CLOSED));
