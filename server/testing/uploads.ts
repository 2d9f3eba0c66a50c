import { expect, vi } from 'vitest';
import { SHORT_TAKE } from './takes';

/** A body that sends half of a take, and the rest only when told. */
export function heldBody(take: Buffer = SHORT_TAKE) {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const half = Math.floor(take.length / 2);
  // A refusal may close the stream under us; the test looks at the answer.
  const ignore = () => {};
  writer.write(take.subarray(0, half)).catch(ignore);
  return {
    audio: readable,
    finish: () =>
      void writer
        .write(take.subarray(half))
        .then(() => writer.close())
        .catch(ignore),
    cutOff: () => void writer.abort(new Error('The connection was lost.')).catch(ignore),
  };
}

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 120_000, interval: 20 });

export async function expectRefusal(pending: Response | Promise<Response>, status: number, code: string) {
  const response = await pending;
  const body = await response.json();
  expect({ status: response.status, ...body }).toEqual({
    status,
    code,
    message: expect.stringMatching(/^[A-Z].*\.$/),
  });
  return response;
}
