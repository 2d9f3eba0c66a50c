import { join } from 'node:path';

const FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Hermes's packages hold a folder of programs for each system. */
export const hermesProgram = (programsDir: string, name: string): string =>
  join(programsDir, FOLDERS[process.platform]!, process.platform === 'win32' ? `${name}.exe` : name);
