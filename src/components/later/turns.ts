// Work that can wait is done a piece at a time, so that a tap's answer is drawn first and the next tap never waits
// for more than one piece. React's own transitions would not do: any urgent update begins their render again.

const waiting = new Set<() => void>();
let cancelNext: (() => void) | null = null;

function runNext(): void {
  const [task] = waiting;
  cancelNext = null;
  if (!task) return;
  waiting.delete(task);
  runSoon();
  task();
}

function runSoon(): void {
  const timer = setTimeout(runNext);
  cancelNext = () => clearTimeout(timer);
}

/** The first frame draws what was just rendered, and the second follows that. */
function runAfterDrawing(): void {
  let request = requestAnimationFrame(() => (request = requestAnimationFrame(runSoon)));
  cancelNext = () => cancelAnimationFrame(request);
}

/** Queues a task, and gives the function that takes it back. */
export function takeTurn(task: () => void): () => void {
  waiting.add(task);
  if (!cancelNext) runSoon();
  return () => void waiting.delete(task);
}

/** Like `takeTurn`, but first the whole queue waits for the screen to be drawn. */
export function takeTurnAfterDrawing(task: () => void): () => void {
  cancelNext?.();
  runAfterDrawing();
  return takeTurn(task);
}
