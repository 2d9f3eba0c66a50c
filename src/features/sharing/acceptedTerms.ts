import { z } from 'zod';
import { createRecordStore } from '../runtime/recordStore';

const KEY = 'hosting';

/** The version of the hosting terms that the user has accepted, so that they are asked once a version. */
export const acceptedTerms = createRecordStore({
  name: 'terms',
  noun: 'note of accepted terms',
  schema: z.object({ termsVersion: z.string() }),
});

export const useHasAccepted = (termsVersion: string): boolean =>
  acceptedTerms.useRecords((all) => all.get(KEY)?.termsVersion === termsVersion);

export const acceptTerms = (termsVersion: string): void => void acceptedTerms.put(KEY, { termsVersion });
export const forgetAcceptedTerms = (): void => void acceptedTerms.remove(KEY);
