import { decodeFlac as decodeWithLibrary } from '../../../../../packs/decodeFlac';

/** Decodes with libFLAC, which is not ours, and refuses a file in which it finds any error. */
export async function decodeFlac(file: Uint8Array): Promise<Int16Array[]> {
  const { channelData, errors } = await decodeWithLibrary(file);
  if (errors.length > 0) throw new Error(errors[0].message);
  return channelData.map((samples) => new Int16Array(samples.map((sample) => Math.round(sample * 32767))));
}
