import type { ContestStatus } from '@/services/contract/contest';
import type { ContestNews } from './contest';
import { statusAt } from './rules';
import { useServerClock } from './useServerClock';

export const useContestStatus = (news: ContestNews | undefined, inSight = true): ContestStatus | null =>
  useServerClock(news?.clockOffsetMs ?? 0, inSight, (nowMs) =>
    news?.contest ? statusAt(news.contest, nowMs) : null,
  );
