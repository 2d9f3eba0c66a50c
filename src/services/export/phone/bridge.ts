// A web view's bridge carries only JSON, so bytes cross it as Base64.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { AssetSource, Port } from '../job';

export interface Bridge extends Pick<Port, 'soundBytes' | 'erase' | 'progress'> {
  readSound(start: number, end: number): Promise<string>;
  readAsset(source: AssetSource): Promise<string>;
  write(position: number, base64: string): Promise<void>;
}

export const bridgeTo = (port: Port): Bridge => ({
  soundBytes: port.soundBytes,
  erase: port.erase,
  progress: port.progress,
  readSound: async (start, end) => toBase64(await port.readSound(start, end)),
  readAsset: async (source) => toBase64(await port.readAsset(source)),
  write: (position, base64) => port.write(position, fromBase64(base64)),
});

export const portOver = (bridge: Bridge): Port => ({
  soundBytes: bridge.soundBytes,
  erase: bridge.erase,
  progress: bridge.progress,
  readSound: async (start, end) => fromBase64(await bridge.readSound(start, end)),
  readAsset: async (source) => fromBase64(await bridge.readAsset(source)),
  write: (position, bytes) => bridge.write(position, toBase64(bytes)),
});
