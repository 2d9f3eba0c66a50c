import type { CreateOutput } from './AudioOutput';
import type { AudioSession } from './AudioSession';

export function createAudioSession(_createOutput: CreateOutput): AudioSession {
  throw new Error('The audio session is not written yet.');
}
