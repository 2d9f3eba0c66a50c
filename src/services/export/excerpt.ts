import { msToFrames } from '../core/time/musicalTime';

export interface Span {
  startMs: number;
  endMs: number;
}

/** A stretch of a recording's file. */
export interface Excerpt extends Span {
  fileUri: string;
  /** How long it fades out for, or 0. */
  fadeMs: number;
}

export const lengthMs = ({ startMs, endMs }: Span): number => endMs - startMs;

export const frameCountOf = (span: Span): number => Math.round(msToFrames(lengthMs(span)));

/** The level at a place in the file. Squared, because a straight fade is heard to hang on and then drop. */
export const fadeAt = ({ endMs, fadeMs }: Excerpt, positionMs: number): number =>
  positionMs > endMs - fadeMs && fadeMs > 0 ? Math.max(0, (endMs - positionMs) / fadeMs) ** 2 : 1;
