declare global {
  /** Only workers have these, so the page's types leave them out. */
  interface FileSystemSyncAccessHandle {
    write(bytes: Uint8Array, options?: { at: number }): number;
    getSize(): number;
    truncate(length: number): void;
    flush(): void;
    close(): void;
  }
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<FileSystemSyncAccessHandle>;
  }
}

/** The folder that holds `path` in the browser's private file system, and the file's name in it. */
export async function locate(
  path: string,
  options?: { create: boolean },
): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, options);
  return [folder, names[names.length - 1]];
}

export async function handleAt(path: string, options?: { create: boolean }): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path, options);
  return folder.getFileHandle(name, options);
}

export const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();
