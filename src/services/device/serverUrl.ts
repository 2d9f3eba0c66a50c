import { publisher } from '@/config/publisher';

/** Our server's address with no trailing slash, or null in a build that has no server. */
export const serverUrl = (): string | null => publisher.serverUrl;
