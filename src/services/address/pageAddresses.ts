import type { PageAddresses } from '@/config/routes';

/** Null where a page's path is its address. */
export const pageAddresses = (): PageAddresses | null => null;
