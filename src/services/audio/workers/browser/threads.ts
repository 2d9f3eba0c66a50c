export const PROCESSOR_NAME = 'remix-engine';

/** The build puts the engine's bundle here, and each `<name>.worker.ts` beside it. */
export const scriptUrl = (name: 'engine' | 'audio' | 'planner' | 'take'): string => `/workers/${name}.js`;

export const NOT_LOADED = 'Part of the app did not load. Check your connection and try again.';

declare function importScripts(url: string): void;

/** Sets `RemixEngine` in a worker. */
export const importEngine = (): void => importScripts(scriptUrl('engine'));
