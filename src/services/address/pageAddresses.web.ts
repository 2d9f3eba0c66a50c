import type { PageAddresses } from '@/config/routes';
import { appUrl, hasOwnServer } from './appUrl.web';

const PAGE = '?page=';

/** A static host has no file at `/studio`, so there a reload would find nothing. The page goes in the query. */
export function pageAddresses(): PageAddresses | null {
  if (hasOwnServer()) return null;
  const folder = new URL(appUrl()).pathname;
  return {
    pathAt: (address) => `/${new URL(appUrl(address)).searchParams.get('page') ?? ''}`,
    addressOf: (path) =>
      path === '/' ? folder : folder + PAGE + encodeURIComponent(path.slice(1)).replaceAll('%2F', '/'),
  };
}
