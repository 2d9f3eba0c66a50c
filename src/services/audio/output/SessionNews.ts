import type { SessionEvent, SessionState } from './AudioSession';

/** The session's state, and those who listen to it. */
export class SessionNews {
  state: SessionState = {
    transport: 'stopped',
    take: 'none',
    cueBar: 0,
    previewLoopId: null,
    loadedLoops: 0,
    loadedBytes: 0,
    sharesMainThread: false,
  };

  private readonly listeners = new Set<(event: SessionEvent) => void>();

  subscribe(listener: (event: SessionEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  update(changes: Partial<SessionState>): void {
    const names = Object.keys(changes) as (keyof SessionState)[];
    if (names.every((name) => changes[name] === this.state[name])) return;
    this.state = { ...this.state, ...changes };
    this.emit({ type: 'state', state: this.state });
  }

  report(problem: string, cause: Error): void {
    this.emit({ type: 'problem', message: `${problem} ${cause.message}` });
  }

  emit(event: SessionEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
