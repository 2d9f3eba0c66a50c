import { execFile } from 'node:child_process';
import { Problem } from '../problems';

const HOW_TO_INSTALL = `It comes with ffmpeg, which reads your audio files. Install that and try again:
  macOS:    brew install ffmpeg
  Windows:  winget install ffmpeg
  Debian:   sudo apt install ffmpeg
  Others:   https://ffmpeg.org/download.html`;

/** Only plain audio containers. ffmpeg would otherwise follow a playlist that merely has an audio file's name. */
export const inputArguments = (file: string): string[] => [
  ...['-format_whitelist', 'wav,w64,aiff,caf,flac,mp3,mov,ogg'],
  ...['-i', `file:${file}`],
];

/** Gives the program's output. If it fails, that is a problem: `failure`, followed by the program's own reason. */
export function runFfmpeg(
  program: 'ffmpeg' | 'ffprobe',
  args: (string | number)[],
  failure: string,
  input?: Uint8Array,
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
    const child = execFile(program, ['-v', 'error', ...args.map(String)], options, (error, output, log) => {
      if (!error) resolve(output);
      else if (error.code === 'ENOENT') reject(new Error(`${program} was not found. ${HOW_TO_INSTALL}`));
      else reject(new Problem(`${failure} (${program}: ${reasonIn(log) || error.signal}).`));
    });
    // A program that stops reading has failed, and says why above.
    child.stdin?.on('error', () => {}).end(input);
  });
}

const reasonIn = (log: Buffer) =>
  log
    .toString()
    .trim()
    .split('\n')
    .at(-1)
    ?.split(/: |\] /)
    .at(-1)
    ?.trim();
