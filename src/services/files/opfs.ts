/** The folder that holds `path` in the browser's private file system, and the file's name in it. */
export async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  return [folder, names[names.length - 1]];
}

export async function handleAt(path: string): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name);
}

export const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();
