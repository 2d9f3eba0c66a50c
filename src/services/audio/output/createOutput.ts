import type { CreateOutput } from './AudioOutput';

export const createOutput: CreateOutput = () => {
  throw new Error('Sound is not wired up on phones yet.');
};
