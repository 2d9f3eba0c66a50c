export const PROCESSOR_NAME = 'remix-engine';

/** The build puts the engine's bundle here, and each `<name>.worker.ts` beside it. */
export const scriptUrl = (name: 'engine' | 'audio' | 'planner' | 'take'): string => `/workers/${name}.js`;

declare function importScripts(url: string): void;

/** Sets `RemixEngine` in a worker. */
export const importEngine = (): void => importScripts(scriptUrl('engine'));
