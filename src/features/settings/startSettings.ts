import { services } from '../runtime/services';
import { keptSettings, useSettings } from './settings';

export async function startSettings(): Promise<void> {
  const { audio } = services();
  await keptSettings.load();
  audio.setBufferMs(useSettings.getState().bufferMs);
  useSettings.subscribe(({ bufferMs }, before) => {
    if (bufferMs !== before.bufferMs) audio.setBufferMs(bufferMs);
  });
}
