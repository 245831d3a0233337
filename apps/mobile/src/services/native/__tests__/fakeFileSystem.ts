/** The part of expo-file-system that the services use, over real temporary directories. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createTemporaryPath } from '../../../../test/sqliteFile';

/** The space makes URIs percent-encoded, as Expo Go's are. */
function createRootPath(): string {
  return createTemporaryPath('app sandbox');
}

export const device = { rootPath: createRootPath(), capacityByteCount: Infinity };

class FileSystemPath {
  path: string;
  constructor(base: string | Directory, ...segments: string[]) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...segments);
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

export class File extends FileSystemPath {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  async copy(destination: File) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  moveSync(destination: File) {
    if (this.path.startsWith(Paths.bundle.path)) throw new Error('Missing write permission');
    if (destination.exists) throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  async move(destination: File) {
    this.moveSync(destination);
  }
  rename(newName: string) {
    this.moveSync(new File(pathToFileURL(path.dirname(this.path)).href, newName));
  }
}

export class Directory extends FileSystemPath {
  override get uri() {
    return `${super.uri}/`;
  }
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((item) => new (item.isDirectory() ? Directory : File)(this, item.name));
  }
}

function getDirectory(name: string): Directory {
  const directory = new Directory(pathToFileURL(device.rootPath).href, name);
  fs.mkdirSync(directory.path, { recursive: true });
  return directory;
}

export function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((item) => (item instanceof File ? [item] : listFiles(item)));
}

export const Paths = {
  get bundle() {
    return getDirectory('bundle');
  },
  get cache() {
    return getDirectory('cache');
  },
  get document() {
    return getDirectory('document');
  },
  get availableDiskSpace() {
    const files = [Paths.cache, Paths.document].flatMap(listFiles);
    return files.reduce((byteCount, file) => byteCount - file.size, device.capacityByteCount);
  },
};

export function resetDevice() {
  Object.assign(device, { rootPath: createRootPath(), capacityByteCount: Infinity });
}
