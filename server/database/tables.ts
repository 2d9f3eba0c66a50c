import type { Kysely } from 'kysely';

export const ENTRY_STATES = ['submitted', 'shortlisted', 'winner', 'rejected'] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

export interface ContestRow {
  id: string;
  title: string;
  summary: string;
  rules: string;
  prize: string;
  selectionMethod: string;
  winnerCount: number;
  opensAt: string;
  closesAt: string;
  awardAt: string;
  /** When an operator closed it. */
  closedAt: string | null;
  termsVersion: string;
  demo: 0 | 1;
  /** Follows the prize's picture, so that its address can be cached for good. */
  pictureVersion: string | null;
}

/** What inspecting an upload found. */
export interface AudioFacts {
  durationMs: number;
  sizeBytes: number;
  /** Base64 of one byte a bar. */
  waveform: string;
}

interface Upload extends AudioFacts {
  id: string;
  userId: string;
  uploadId: string;
  title: string;
  termsVersion: string;
  /** When the upload began, which is also when its terms were accepted. */
  createdAt: string;
}

interface EntryRow extends Upload {
  contestId: string;
  audioId: string;
  state: EntryState;
  reason: string | null;
  winnerMailedAt: string | null;
}

export interface TakeRow extends Upload {
  /** Null once an operator has removed the take. The row stays, so that a retry cannot bring it back. */
  audioId: string | null;
  credit: string;
  trackId: string | null;
  /** The text after the # of the remix's link. */
  remixLink: string | null;
}

export interface Tables {
  contests: ContestRow;
  /** Every wording that an entrant may have accepted. */
  contestTerms: { contestId: string; version: string; text: string };
  /** In base64, which both databases keep alike. */
  prizePictures: { contestId: string; jpeg: string };
  entries: EntryRow;
  takes: TakeRow;
  reports: { id: string; takeId: string; reason: string; details: string; createdAt: string };
  /** Every file that the store may hold, listed before its first byte is written. */
  audioFiles: { id: string; createdAt: string };
  /** The room that each upload takes while it arrives. */
  uploadsInHand: {
    audioId: string;
    userId: string;
    destination: string;
    sizeBytes: number;
    heldUntil: string;
  };
  bans: { key: string; contestId: string | null };
  operators: { userId: string };
  rateLimits: { key: string; attempts: number; endsAt: string };

  // better-auth's tables, as far as we use them.
  user: { id: string; name: string; email: string };
  account: { userId: string };
  verification: { value: string; expiresAt: string };
  session: { userId: string; expiresAt: string };
  oauthAccessToken: { userId: string; expiresAt: string };
  oauthRefreshToken: { userId: string; expiresAt: string };
}

export type Database = Kysely<Tables>;
