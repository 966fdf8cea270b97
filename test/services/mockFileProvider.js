import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getFileName } from '../../src/domain/paths';
import { buildCodedError, mockLocalModule } from './mockLocalModule';

const CLOUD_TREE_URI = 'content://com.example.cloud.documents/tree/doc%3D8f2a';
const LOCAL_TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ACoach';

function addSubdirectory(provider, id) {
  if (!provider.isParentWritable) {
    throw new Error('The parent directory is read-only');
  }
  provider.subdirectories.set(id, { isWritable: true, fileNames: [] });
}

function getWritableSubdirectory(provider, id) {
  const subdirectory = provider.subdirectories.get(id);
  if (!subdirectory?.isWritable) {
    throw new Error(`Cannot write to ${id}`);
  }
  return subdirectory;
}

function copyFile(provider, sourceUri, id, { overwrite }) {
  provider.onCopy();
  const { fileNames } = getWritableSubdirectory(provider, id);
  const fileName = getFileName(sourceUri);
  if (!fileNames.includes(fileName)) {
    fileNames.push(fileName);
  } else if (!overwrite) {
    throw new Error('Destination already exists');
  }
}

function mockFileAccess(provider) {
  const fileAccess = mockLocalModule('FileAccess');
  function resolveBookmark(bookmark) {
    if (!provider.isParentReadable || !provider.validBookmarks.includes(bookmark)) {
      throw new Error(`Cannot resolve ${bookmark}`);
    }
  }
  fileAccess.pickDirectory.mockImplementation(async () => {
    const bookmark = provider.validBookmarks.at(-1);
    const directory = { bookmark, name: 'Coach', isUbiquitous: !provider.isLocalStorage };
    return provider.isPickerCancelled ? null : directory;
  });
  fileAccess.refreshBookmark.mockImplementation(async (bookmark) => {
    resolveBookmark(bookmark);
    return provider.validBookmarks.at(-1);
  });
  fileAccess.getDirectoryState.mockImplementation(async (bookmark, name) => {
    resolveBookmark(bookmark);
    if (!provider.subdirectories.has(name)) {
      return 'missing';
    }
    return provider.subdirectories.get(name).isWritable ? 'writable' : 'readOnly';
  });
  fileAccess.createDirectory.mockImplementation(async (bookmark, name) => {
    resolveBookmark(bookmark);
    addSubdirectory(provider, name);
  });
  fileAccess.copyFile.mockImplementation(async (sourceUri, bookmark, name) => {
    resolveBookmark(bookmark);
    copyFile(provider, sourceUri, name, { overwrite: true });
  });
}

function mockDocumentTree(provider) {
  let documentCount = 0;
  Directory.pickDirectoryAsync = async () => {
    if (provider.isPickerCancelled) {
      throw buildCodedError('ERR_PICKER_CANCELLED');
    }
    return new Directory(provider.isLocalStorage ? LOCAL_TREE_URI : CLOUD_TREE_URI);
  };
  Directory.mockImplementation((uri) => ({
    uri,
    name: decodeURIComponent(getFileName(uri)),
    get exists() {
      const isParent = uri === CLOUD_TREE_URI || uri === LOCAL_TREE_URI;
      return provider.isParentReadable && (isParent || provider.subdirectories.has(uri));
    },
    createFile(fileName) {
      const { fileNames } = getWritableSubdirectory(provider, uri);
      fileNames.push(fileName);
      return { delete: () => fileNames.splice(fileNames.indexOf(fileName), 1) };
    },
    createDirectory() {
      documentCount += 1;
      const documentUri = `${uri}/document/${documentCount}`;
      addSubdirectory(provider, documentUri);
      return new Directory(documentUri);
    },
  }));
}

/**
 * Returns the mutable state of a file provider, served through modules/file-access on iOS and
 * through the mocked expo-file-system on Android.
 */
export function mockFileProvider(localUris) {
  const provider = {
    isPickerCancelled: false,
    isLocalStorage: false,
    isParentReadable: true,
    isParentWritable: true,
    validBookmarks: ['bookmark-1'],
    subdirectories: new Map(),
    onCopy: () => {},
  };
  File.mockImplementation((uri) => ({
    exists: localUris.includes(uri),
    copy: async (directory, options = {}) => copyFile(provider, uri, directory.uri, options),
  }));
  if (Platform.OS === 'ios') {
    mockFileAccess(provider);
  } else {
    mockDocumentTree(provider);
  }
  return provider;
}
