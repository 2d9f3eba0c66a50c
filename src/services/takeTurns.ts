/** Gives a function that runs each step only when those before it have ended, however they ended. */
export function takeTurns() {
  let latest: Promise<unknown> = Promise.resolve();
  return <Result>(step: () => Promise<Result>): Promise<Result> => {
    const result = latest.then(step);
    latest = result.catch(() => {});
    return result;
  };
}
