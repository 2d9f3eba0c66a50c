// The types of `#phone/pack`, which `npm run build:phone` makes from the publisher's pack.
import type { Pack } from '../core/pack/format';

/** Validated by the build, so a launch need not. */
export declare const index: Pack;
/** The bundler's number for each `audioAsset` and `coverAsset`. */
export declare const assets: Record<string, number>;
