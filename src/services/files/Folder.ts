/** A file as the platform's uploader and player stream it: a `File` in browsers, a `file://` URI on phones. */
export type FileBody = Blob | string;

/** What each platform gives for the app's own files. Paths are relative to the app's folder. */
export interface Folder {
  /** Of the files in a folder, if it is there. */
  names(folderName: string): Promise<string[]>;
  /** 0 for a file that is not there. */
  size(path: string): Promise<number>;
  read(path: string, start: number, end: number): Promise<Uint8Array>;
  body(path: string): Promise<FileBody>;
  /** Makes the file and its folder if they are not there. */
  append(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Writes `head` over the file's first bytes, then cuts the file to `length`. */
  patch(path: string, head: Uint8Array<ArrayBuffer>, length: number): Promise<void>;
  /** Gives the user a copy that begins with `head`, through the share sheet or as a download. */
  handOver(path: string, head: Uint8Array<ArrayBuffer>, copy: { name: string; type: string }): Promise<void>;
  /** Does nothing to a file that is not there. */
  remove(path: string): Promise<void>;
  hasRoom(bytes: number): Promise<boolean>;
  /** True in a private window, which forgets its files when it closes. */
  isTemporary(): Promise<boolean>;
}
