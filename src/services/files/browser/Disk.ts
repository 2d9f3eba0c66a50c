import type { Folder } from '../Folder';

export interface GrowingFile {
  /** Resolves once the bytes would outlive the page. */
  append(pieces: Uint8Array[]): Promise<void>;
  close(): void;
}

/** Where a browser keeps the app's files. `openToAppend`, `patch` and `canReserve` are for workers only. */
export interface Disk extends Pick<Folder, 'names' | 'size' | 'read' | 'patch' | 'remove'> {
  /** True if the browser forgets it all when the window closes. */
  isTemporary: boolean;
  file(path: string): Promise<Blob>;
  /** Makes the file if it is not there. */
  openToAppend(path: string): Promise<GrowingFile>;
  canReserve(bytes: number): Promise<boolean>;
}
