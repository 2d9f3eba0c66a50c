import { expect, test } from 'vitest';
import { SILENT_LANE } from '@/services/core/engine/liveStatus';
import { padStatesOf } from './padStates';

const statesOf = (...lanes) => padStatesOf(lanes.map((lane) => ({ ...SILENT_LANE, ...lane })));

test('a loop plays on until its successor starts, and only a queued stop makes it blink', () => {
  expect(statesOf({ loopId: 'a', queued: { loopId: 'b' } }, { loopId: 'c', queued: 'stop' }, {})).toEqual({
    a: 'playing',
    b: 'queued',
    c: 'stopping',
  });
});

test('a loop that sounds in two lanes plays until both let it go', () => {
  const [staying, leaving] = [{ loopId: 'a' }, { loopId: 'a', queued: 'song' }];
  expect(statesOf(staying, leaving)).toEqual({ a: 'playing' });
  expect(statesOf(leaving, staying)).toEqual({ a: 'playing' });
});
