import type { BarReport } from '@/services/core/engine/protocol';
import { performedBarOf, type Performance } from '@/services/core/performance/performance';
import {
  decodePerformance,
  encodePerformance,
  FIRST_LINE,
  lineOf,
} from '@/services/core/performance/performanceFile';
import { services } from '../runtime/services';
import type { Recording } from './recordings';

/** Null for a recording that has none, such as one from 1.0.0. Its times are the file's, whatever the trim. */
export async function readPerformance({ fileUri, durationMs }: Recording): Promise<Performance | null> {
  const text = await services()
    .takeFiles.readPerformance(fileUri)
    .catch(() => '');
  // After a crash the two files may end at different bars. The sound decides.
  const bars = decodePerformance(text)?.bars.filter(({ startMs }) => startMs < durationMs) ?? [];
  return bars.length > 0 ? { bars } : null;
}

/** For a take that has none yet, and was not played live. */
export const writePerformance = (fileUri: string, performance: Performance): Promise<void> =>
  services().takeFiles.appendPerformance(fileUri, encodePerformance(performance));

/** Stores each bar as it ends, so that a crash loses one at most. The sound comes first: a failed write stops nothing. */
export function keepPerformance(fileUri: string) {
  let unwritten = FIRST_LINE;
  let written = Promise.resolve();
  return {
    add(report: BarReport): void {
      written = written.then(async () => {
        unwritten += lineOf(performedBarOf(report));
        await services()
          .takeFiles.appendPerformance(fileUri, unwritten)
          .then(
            () => (unwritten = ''),
            () => (unwritten = unwritten.startsWith(FIRST_LINE) ? FIRST_LINE : ''),
          );
      });
    },
    written: () => written,
  };
}
