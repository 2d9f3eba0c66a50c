// Worklet runtimes for Node: each is a realm of its own, and all share one clock that the test moves.
import { setImmediate } from 'node:timers';
import vm from 'node:vm';

type Task = () => void;

export class Runtime {
  /** An ordinary global object. A contextified one makes each look-up of `Math` many times slower. */
  readonly global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  tasks: Task[] = [];
  timers: { dueMs: number; task: Task }[] = [];
  /** While true nothing runs here, as when the system gives the thread no time. */
  starved = false;

  constructor(readonly name: string) {}

  evaluate = (code: string) => vm.runInContext(code, this.global);
}

export class Runtimes {
  /** The wall clock that timers follow. Setting it back stalls them, as on a phone. */
  nowMs = 0;
  /** Names of runtimes that cannot be made. */
  readonly refused = new Set<string>();
  private all: Runtime[] = [];
  private mainTasks: Task[] = [];
  private willRun = false;

  create(name: string): Runtime {
    if (this.refused.has(name)) throw new Error('No more threads.');
    const runtime = new Runtime(name);
    this.all.push(runtime);
    return runtime;
  }

  /** The newest runtime with that name. */
  named = (name: string): Runtime => this.all.findLast((runtime) => runtime.name === name)!;

  schedule(runtime: Runtime | 'main', task: Task): void {
    (runtime === 'main' ? this.mainTasks : runtime.tasks).push(task);
    if (this.willRun) return;
    this.willRun = true;
    setImmediate(() => {
      this.willRun = false;
      this.advance(0);
    });
  }

  setTimer(runtime: Runtime, waitMs: number, task: Task): void {
    runtime.timers.push({ dueMs: this.nowMs + waitMs, task });
  }

  /** Moves the clock, then runs everything that is due. Work takes no time, so every run is the same. */
  advance(ms: number, { mainIsBusy = false } = {}): void {
    this.nowMs += ms;
    for (let ran = true; ran;) {
      ran = false;
      for (const runtime of this.all) ran = this.runDue(runtime) || ran;
      if (mainIsBusy) continue;
      ran ||= this.mainTasks.length > 0;
      for (const task of this.mainTasks.splice(0)) task();
    }
  }

  /** The app's process has ended. */
  clear(): void {
    this.all = [];
    this.mainTasks = [];
  }

  private runDue(runtime: Runtime): boolean {
    if (runtime.starved) return false;
    const due = runtime.timers.filter((timer) => timer.dueMs <= this.nowMs);
    runtime.timers = runtime.timers.filter((timer) => !due.includes(timer));
    const tasks = [...runtime.tasks.splice(0), ...due.map((timer) => timer.task)];
    for (const task of tasks) task();
    return tasks.length > 0;
  }
}
