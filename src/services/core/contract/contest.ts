import { z } from 'zod';
import { uploadQuerySchema } from './uploads';

const CONTEST_STATUSES = ['upcoming', 'open', 'judging', 'closed'] as const;
export type ContestStatus = (typeof CONTEST_STATUSES)[number];

export const contestSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  rules: z.string().describe('The full official rules, as plain text.'),
  prize: z.string(),
  prizePicture: z.string().startsWith('/').optional().describe('The path of a JPEG on this server.'),
  selectionMethod: z.string(),
  winnerCount: z.int().positive(),
  opensAt: z.iso.datetime(),
  closesAt: z.iso.datetime(),
  awardAt: z.iso.datetime(),
  status: z.enum(CONTEST_STATUSES),
  termsVersion: z.string().describe('Changes when the rules, prize or way of choosing winners change.'),
  demo: z.boolean(),
});
export type Contest = z.output<typeof contestSchema>;

export const currentContestSchema = z.object({
  contest: contestSchema.nullable().describe('The open contest; else the next; else the one being judged.'),
  now: z.iso.datetime().describe('The server’s clock, which decides the deadline.'),
});

export const entrySchema = z.object({
  id: z.string(),
  uploadId: z.uuid(),
  contest: contestSchema.pick({
    id: true,
    title: true,
    prize: true,
    prizePicture: true,
    status: true,
    awardAt: true,
  }),
  title: z.string(),
  durationMs: z.int(),
  status: z
    .enum(['submitted', 'rejected', 'winner'])
    .describe('Only an operator rejects. A refused upload is no entry.'),
  reason: z.string().nullable().describe('Why an operator rejected it.'),
  submittedAt: z.iso.datetime(),
});
export type Entry = z.output<typeof entrySchema>;

export const entryQuerySchema = uploadQuerySchema.extend({
  contestId: z.string('Name the contest.').max(64),
});
