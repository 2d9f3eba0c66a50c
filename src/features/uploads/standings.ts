import type { Standings } from '@/services/core/contract/uploads';
import { services } from '../runtime/services';

/** Whether our server still holds these uploads. It tells of none while it cannot be asked. */
export const readStandings = (uploadIds: string[]): Promise<Standings> =>
  services()
    .online.server.getStandings(uploadIds)
    .catch(() => ({}));
