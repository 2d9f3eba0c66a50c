import { z } from 'zod';
import { signedInUserId, useAccount } from '../accounts/accounts';
import { createRecordStore } from '../runtime/recordStore';

const KEY = 'hosting';

/** The version of the hosting terms that an account has accepted, so that it is asked once a version. */
export const acceptedTerms = createRecordStore({
  name: 'terms',
  noun: 'note of accepted terms',
  schema: z.object({ termsVersion: z.string(), userId: z.string().nullable().default(null) }),
});

/** Only while that account is signed in: whoever signs in next may be someone else. */
export function useHasAccepted(termsVersion: string): boolean {
  const { account, signedIn } = useAccount('contest');
  const accepted = acceptedTerms.useRecords((all) => all.get(KEY));
  return signedIn && accepted?.userId === account?.userId && accepted?.termsVersion === termsVersion;
}

export const acceptTerms = (termsVersion: string): void =>
  void acceptedTerms.put(KEY, { termsVersion, userId: signedInUserId('contest') });
