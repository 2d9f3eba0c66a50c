import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { takeTurn, takeTurnAfterDrawing } from './turns';

const frames = new Map<object, () => void>();
let done: string[];
const task = (name: string) => () => void done.push(name);

function drawFrame() {
  const due = [...frames.values()];
  frames.clear();
  due.forEach((callback) => callback());
}

beforeEach(() => {
  done = [];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.stubGlobal('requestAnimationFrame', (callback) => (frames.set(callback, callback), callback));
  vi.stubGlobal('cancelAnimationFrame', (request) => frames.delete(request));
});

afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('runs one task at a time, in order, and skips one that was taken back', () => {
  takeTurn(task('first'));
  takeTurn(task('unwanted'))();
  takeTurn(task('second'));
  vi.runOnlyPendingTimers();
  expect(done).toEqual(['first']);
  vi.runOnlyPendingTimers();
  expect(done).toEqual(['first', 'second']);
});

it('holds every task, old or new, until a new screen has been drawn', () => {
  takeTurn(task('old'));
  takeTurnAfterDrawing(task('new'));
  drawFrame();
  vi.runAllTimers();
  expect(done).toEqual([]);
  drawFrame();
  vi.runAllTimers();
  expect(done).toEqual(['old', 'new']);
});

it('goes on after a task that throws', () => {
  takeTurn(() => {
    throw new Error('Broken');
  });
  takeTurn(task('next'));
  expect(() => vi.runOnlyPendingTimers()).toThrow('Broken');
  vi.runAllTimers();
  expect(done).toEqual(['next']);
});
