import type { PackSource } from './PackSource';

export function createPackSource(): PackSource {
  throw new Error('No pack is bundled on phones yet.');
}
