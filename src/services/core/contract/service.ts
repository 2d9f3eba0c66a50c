import { z } from 'zod';

const soundCloudSchema = z.object({ clientId: z.string(), authorizeUrl: z.url(), apiUrl: z.url() });

/** What this server offers. */
export const aboutSchema = z.discriminatedUnion('accounts', [
  z.object({ accounts: z.literal(false) }).describe('It serves the app alone, with no contest or hosting.'),
  z.object({
    accounts: z.literal(true),
    issuer: z.url().describe('What a sign-in redirect gives as `iss`.'),
    contactEmail: z.string().nullable(),
    hosting: z.object({
      terms: z.array(z.string()).describe('Paragraphs of plain text.'),
      termsVersion: z.string(),
      quotaBytes: z.int(),
    }),
    soundCloud: soundCloudSchema.nullable().describe('When present, Upload goes to SoundCloud.'),
  }),
]);
export type About = z.output<typeof aboutSchema>;

export const accountSchema = z.object({ id: z.string(), displayName: z.string(), email: z.string() });

/** The two token calls that need SoundCloud's client secret. Any other field is dropped. */
export const soundCloudGrantSchema = z.discriminatedUnion(
  'grant_type',
  [
    z.object({
      grant_type: z.literal('authorization_code'),
      code: z.string().min(1),
      code_verifier: z.string().min(1),
      redirect_uri: z.string(),
    }),
    z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string().min(1) }),
  ],
  'Only the code and refresh grants are allowed.',
);
