import { spawnSync } from 'node:child_process';

/** One channel, by a decoder that is not ours. It checks every checksum, and any complaint is an error. */
export function decodeTake(file: Uint8Array, channel = 0): Int16Array {
  const strict = ['-v', 'warning', '-xerror', '-err_detect', 'explode+crccheck'];
  const args = [
    ...strict,
    '-i',
    '-',
    '-af',
    `channelmap=map=${channel}:channel_layout=mono`,
    '-f',
    's16le',
    '-',
  ];
  const { stdout, stderr, status, error } = spawnSync('ffmpeg', args, { input: file, maxBuffer: 2 ** 28 });
  if (status !== 0 || stderr.length > 0) throw new Error(`ffmpeg: ${error ?? stderr}`);
  return new Int16Array(new Uint8Array(stdout).buffer);
}
