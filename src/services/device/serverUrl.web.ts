import { hasOwnServer } from '../address/appUrl.web';

export const serverUrl = (): string | null => (hasOwnServer() ? window.location.origin : null);
