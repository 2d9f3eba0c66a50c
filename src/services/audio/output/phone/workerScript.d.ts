// The types of `#phone/workerScript`, which `npm run build:phone` makes: the engine and its two workers.

/** Optimised for the Hermes that React Native ships. */
export declare const bytecode: ArrayBuffer;
export declare const source: string;
