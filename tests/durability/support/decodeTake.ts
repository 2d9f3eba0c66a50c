import { execFileSync } from 'node:child_process';

/** The left channel, by a decoder that is not ours and that stops at the first fault. */
export function decodeTake(file: Uint8Array): Int16Array {
  const strict = ['-v', 'error', '-xerror', '-err_detect', 'explode+crccheck'];
  const args = [...strict, '-i', '-', '-af', 'pan=mono|c0=c0', '-f', 's16le', '-'];
  return new Int16Array(
    new Uint8Array(execFileSync('ffmpeg', args, { input: file, maxBuffer: 2 ** 28 })).buffer,
  );
}
