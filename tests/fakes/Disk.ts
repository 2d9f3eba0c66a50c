// A phone's folders, in a real temporary one, and the part of expo-file-system's API that the app uses.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa' };

export class Disk {
  /** Writes use it up, and fail once it is gone. */
  freeBytes = 10e9;
  private root: string | undefined;
  private installs = 0;

  get documents(): string {
    return this.folder('Documents');
  }

  get cache(): string {
    return this.folder('Caches');
  }

  /** iOS gives an app's folders a new path at each update. */
  moveDocuments(): void {
    const before = path.dirname(this.documents);
    this.installs++;
    fs.renameSync(before, this.container());
  }

  erase(): void {
    if (this.root) fs.rmSync(this.root, { recursive: true });
    this.root = undefined;
    this.freeBytes = 10e9;
  }

  /** Writes what fits, as a real disk does, before it fails. */
  write(descriptor: number, bytes: Uint8Array, position: number): void {
    const roomBytes = this.freeBytes + Math.max(0, fs.fstatSync(descriptor).size - position);
    const written = fs.writeSync(descriptor, bytes, 0, Math.min(bytes.length, roomBytes), position);
    this.freeBytes = Math.min(this.freeBytes, roomBytes - written);
    if (written < bytes.length) throw new Error('No space left on device');
  }

  private container(): string {
    this.root ??= fs.mkdtempSync(path.join(tmpdir(), 'phone-disk-'));
    // The space finds code that takes a URI for a path.
    return path.join(this.root, `Install ${this.installs}`);
  }

  private folder(name: string): string {
    const folder = path.join(this.container(), name);
    fs.mkdirSync(folder, { recursive: true });
    return folder;
  }
}

function openHandle(disk: Disk, file: string, mode: string) {
  const descriptor = fs.openSync(file, 'r+');
  const handle = {
    offset: mode === FileMode.Append ? fs.fstatSync(descriptor).size : 0,
    get size() {
      return fs.fstatSync(descriptor).size;
    },
    readBytesSync(length: number) {
      if (!mode.includes('r')) throw new Error('Cannot read. File opened in write-only mode.');
      const bytes = new Uint8Array(length);
      const read = fs.readSync(descriptor, bytes, 0, length, handle.offset);
      handle.offset += read;
      return bytes.slice(0, read);
    },
    writeBytesSync(bytes: Uint8Array) {
      if (!mode.includes('w')) throw new Error('Cannot write. File opened in read-only mode.');
      disk.write(descriptor, bytes, handle.offset);
      handle.offset += bytes.length;
    },
    readBytes: async (length: number) => handle.readBytesSync(length),
    writeBytes: async (bytes: Uint8Array) => handle.writeBytesSync(bytes),
    close: () => fs.closeSync(descriptor),
  };
  return handle;
}

/** What stands in for the module `expo-file-system`. */
export function fileSystemOn(disk: Disk) {
  class Entry {
    readonly path: string;

    constructor(base: string | Entry, ...parts: string[]) {
      // The library escapes only some of a name, and Android hands the result to `URI.create`.
      const given = [typeof base === 'string' ? base : '', ...parts].join('/');
      if (/[[\]^|]/.test(given)) throw new Error(`Illegal character in path: ${given}`);
      this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...parts);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get name() {
      return path.basename(this.path);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends Entry {
    info = () => ({ files: fs.readdirSync(this.path) });
    create({ intermediates = false, idempotent = false } = {}) {
      if (this.exists && idempotent) return;
      if (this.exists) throw new Error('The directory already exists.');
      fs.mkdirSync(this.path, { recursive: intermediates });
    }
  }

  class File extends Entry {
    get size() {
      return this.exists ? fs.statSync(this.path).size : 0;
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    open = (mode = FileMode.ReadWrite) => openHandle(disk, this.path, mode);
    async copy(to: File, { overwrite = false } = {}) {
      if (this.size > disk.freeBytes) throw new Error('No space left on device');
      fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }
    async move(to: File, { overwrite = false } = {}) {
      if (to.exists && !overwrite) throw new Error('The destination already exists.');
      fs.renameSync(this.path, to.path);
    }
  }

  const Paths = {
    get document() {
      return new Directory(pathToFileURL(disk.documents).href);
    },
    get cache() {
      return new Directory(pathToFileURL(disk.cache).href);
    },
    get availableDiskSpace() {
      return disk.freeBytes;
    },
  };
  return { Directory, File, FileMode, Paths };
}
