/** Events as React Native's modules give them. */
export class Listeners {
  private readonly all = new Set<{ name: string; listener: (event: unknown) => void }>();

  add = (name: string, listener: (event: unknown) => void) => {
    const entry = { name, listener };
    this.all.add(entry);
    return { remove: () => void this.all.delete(entry) };
  };

  emit(name: string, event?: unknown): void {
    for (const entry of [...this.all]) if (entry.name === name) entry.listener(event);
  }

  count = (name: string): number => [...this.all].filter((entry) => entry.name === name).length;
}
