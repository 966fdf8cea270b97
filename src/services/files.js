import { Directory, File, Paths } from 'expo-file-system';

const CREATE_OPTIONS = { intermediates: true, idempotent: true };

function prepareTargetFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create(CREATE_OPTIONS);
  return file;
}

// delete() throws on a missing path.
function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Every method takes URIs. Writes create missing parent directories; deletions are idempotent. */
export function createFiles() {
  return {
    getDocumentUri: (path) => Paths.join(Paths.document, path),
    getCacheUri: (path) => Paths.join(Paths.cache, path),
    /** Returns the URI that an image or video view loads. */
    getDisplayUri: (uri) => uri,
    getFreeBytes: async () => Paths.availableDiskSpace ?? null,

    hasFile: async (uri) => new File(uri).exists,
    getFileSize: async (uri) => new File(uri).size,
    readBytes: async (uri) => new File(uri).bytes(),
    readText: async (uri) => new File(uri).text(),
    writeBytes: async (uri, bytes) => prepareTargetFile(uri).write(bytes),
    writeText: async (uri, text) => prepareTargetFile(uri).write(text),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),

    async readHeader(uri, byteCount) {
      const handle = new File(uri).open();
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    async copyFile(sourceUri, targetUri) {
      const source = new File(sourceUri);
      const target = prepareTargetFile(targetUri);
      await source.copy(target, { overwrite: true });
      // Android can produce an empty copy of a content:// source without an error, and some
      // providers report a size of 0 for a file that they have not downloaded yet.
      if (target.size === 0 || target.size < source.size) {
        throw new Error(
          `Copied ${target.size} bytes to ${targetUri}; source size is ${source.size}`,
        );
      }
    },

    async moveFile(sourceUri, targetUri) {
      await new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true });
    },

    hasDirectory: async (uri) => new Directory(uri).exists,
    getDirectorySize: async (uri) => new Directory(uri).size ?? 0,
    createDirectory: async (uri) => new Directory(uri).create(CREATE_OPTIONS),
    deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),

    async listFiles(directoryUri) {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map(({ uri, name, size }) => ({ uri, name, size }));
    },

    async moveDirectory(sourceUri, targetUri) {
      const target = new Directory(targetUri);
      // move() would put the source inside an existing directory.
      if (target.exists) {
        throw new Error(`Destination already exists: ${targetUri}`);
      }
      target.parentDirectory.create(CREATE_OPTIONS);
      await new Directory(sourceUri).move(target);
    },
  };
}
