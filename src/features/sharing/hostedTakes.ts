import { queryOptions } from '@tanstack/react-query';
import { showNotice } from '@/components/notices';
import { signedInUserId } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { signInToServer } from '../accounts/signIn';
import { services } from '../runtime/services';
import { forgetShares } from './shares';

const HOSTED_TAKES = 'hostedTakes';

export const hostedTakesQuery = (userId: string) =>
  queryOptions({ queryKey: [HOSTED_TAKES, userId], queryFn: () => services().online.server.getMyTakes() });

export async function takeDown(uploadId: string, ownerId: string | null): Promise<void> {
  if (!signedInUserId('contest')) await signInToServer();
  // The server would answer that another account has no such link, which is not the same as its being down.
  if (signedInUserId('contest') !== ownerId) {
    return showNotice('Another account made this link. Sign in to that one in Settings to take it down.');
  }
  await services().online.server.removeTake(uploadId);
  forgetShares(({ id }) => id === uploadId);
  showNotice('The link is down.');
  await queryClient().invalidateQueries({ queryKey: [HOSTED_TAKES] });
}
