import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

const STORAGE_KEY = 'coachFolderConnection';
const SUBDIRECTORY_NAME = 'Quarter Turn check-ins';
const ANDROID_LOCAL_STORAGE_URI = 'content://com.android.externalstorage.documents/';

/** iOS: parentId is a security-scoped bookmark, and folderId is the subdirectory's name. */
function createBookmarkDriver() {
  const fileAccess = requireNativeModule('FileAccess');

  return {
    async pickParent() {
      const directory = await fileAccess.pickDirectory();
      if (!directory) {
        return null;
      }
      const { bookmark, name, isUbiquitous } = directory;
      return { parentId: bookmark, directoryName: name, isLocalStorage: !isUbiquitous };
    },

    // A bookmark becomes stale when its directory is moved or renamed.
    refreshParentId: ({ parentId }) => fileAccess.refreshBookmark(parentId),

    async hasSubdirectory({ parentId, folderId }) {
      return (await fileAccess.getDirectoryState(parentId, folderId)) !== 'missing';
    },

    async ensureSubdirectory({ parentId, folderId }) {
      let name = folderId ?? SUBDIRECTORY_NAME;
      let state = await fileAccess.getDirectoryState(parentId, name);
      for (let suffix = 2; state === 'readOnly'; suffix += 1) {
        name = `${SUBDIRECTORY_NAME} ${suffix}`;
        state = await fileAccess.getDirectoryState(parentId, name);
      }
      if (state === 'missing') {
        await fileAccess.createDirectory(parentId, name);
      }
      return name;
    },

    copyFile: (uri, { parentId, folderId }) => fileAccess.copyFile(uri, parentId, folderId),
  };
}

/** expo-file-system exposes no write permission for a content:// URI, so this tries a write. */
function isWritableDirectory(directory) {
  if (!directory.exists) {
    return false;
  }
  try {
    directory.createFile('write-test.txt', 'text/plain').delete();
    return true;
  } catch (error) {
    console.warn(`Cannot write to ${directory.uri}`, error);
    return false;
  }
}

/** Android: parentId and folderId are content:// URIs. The picker persists the permission. */
function createDocumentTreeDriver() {
  return {
    async pickParent() {
      try {
        const { uri, name } = await Directory.pickDirectoryAsync();
        const isLocalStorage = uri.startsWith(ANDROID_LOCAL_STORAGE_URI);
        // name comes from the document id: "volume:path" on local storage, and opaque elsewhere.
        const directoryName = isLocalStorage ? name.split(':').pop() : 'Cloud folder';
        return { parentId: uri, directoryName, isLocalStorage };
      } catch (error) {
        if (error.code === 'ERR_PICKER_CANCELLED') {
          return null;
        }
        throw error;
      }
    },

    async refreshParentId({ parentId }) {
      if (!new Directory(parentId).exists) {
        throw new Error(`Cannot read the parent directory ${parentId}`);
      }
      return parentId;
    },

    hasSubdirectory: async ({ folderId }) => new Directory(folderId).exists,

    async ensureSubdirectory({ parentId, folderId }) {
      if (folderId && isWritableDirectory(new Directory(folderId))) {
        return folderId;
      }
      // Directory.create() throws on a content:// URI, because the provider assigns the URI.
      return new Directory(parentId).createDirectory(SUBDIRECTORY_NAME).uri;
    },

    async copyFile(uri, { folderId }) {
      await new File(uri).copy(new Directory(folderId), { overwrite: true });
    },
  };
}

/** Returns { parentId, folderId, directoryName, isLocalStorage }, or null when not connected. */
async function loadConnection() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

async function saveConnection(connection) {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(connection));
}

/** Stores changes unless connect or disconnect has replaced connection since it was loaded. */
async function updateConnection(connection, changes) {
  const storedConnection = await loadConnection();
  if (storedConnection?.parentId === connection.parentId) {
    await saveConnection({ ...storedConnection, ...changes });
  }
}

/**
 * Copies files into a subdirectory that the app owns, inside a directory that the athlete picks.
 * status is 'ok', 'notFound' (no subdirectory), 'accessRevoked' (a refused write, or a parent that
 * is unreadable or not connected) or 'offline'.
 */
export function createCoachFolder() {
  const driver = Platform.OS === 'ios' ? createBookmarkDriver() : createDocumentTreeDriver();

  async function checkConnection(connection) {
    if (!(await getNetworkStateAsync()).isInternetReachable) {
      return 'offline';
    }
    if (!connection) {
      return 'accessRevoked';
    }
    try {
      await driver.refreshParentId(connection);
      return connection.folderId && (await driver.hasSubdirectory(connection)) ? 'ok' : 'notFound';
    } catch (error) {
      console.warn('Cannot read the parent of the coach directory', error);
      return 'accessRevoked';
    }
  }

  /** Providers have no distinct errors for deletion and revocation, so this inspects the state. */
  async function classifyWriteError(error, connection) {
    console.warn('Cannot write to the coach directory', error);
    const status = await checkConnection(connection);
    return status === 'ok' ? 'accessRevoked' : status;
  }

  return {
    /** Opens the picker. Resolves with { directoryName, isLocalStorage }, or null if cancelled. */
    async connect() {
      const parent = await driver.pickParent();
      if (!parent) {
        return null;
      }
      const previous = await loadConnection();
      const folderId = previous?.parentId === parent.parentId ? previous.folderId : null;
      await saveConnection({ ...parent, folderId });
      return { directoryName: parent.directoryName, isLocalStorage: parent.isLocalStorage };
    },

    /** Reuses a writable subdirectory or creates one. Resolves with { status, folderId }. */
    async ensureFolder() {
      const connection = await loadConnection();
      const status = await checkConnection(connection);
      if (status === 'offline' || status === 'accessRevoked') {
        return { status, folderId: null };
      }
      try {
        const folderId = await driver.ensureSubdirectory(connection);
        await updateConnection(connection, { folderId });
        return { status: 'ok', folderId };
      } catch (error) {
        const isOffline = (await classifyWriteError(error, connection)) === 'offline';
        return { status: isOffline ? 'offline' : 'accessRevoked', folderId: null };
      }
    },

    /** Copies a local file under its own name, replacing any earlier copy. Resolves with { status }. */
    async upload({ uri }) {
      if (!new File(uri).exists) {
        throw new Error(`No such file: ${uri}`);
      }
      const connection = await loadConnection();
      const status = await checkConnection(connection);
      if (status !== 'ok') {
        return { status };
      }
      try {
        await driver.copyFile(uri, connection);
        await updateConnection(connection, { parentId: await driver.refreshParentId(connection) });
        return { status: 'ok' };
      } catch (error) {
        return { status: await classifyWriteError(error, connection) };
      }
    },

    /** Resolves with { status, directoryName, isLocalStorage }; directoryName is null until connect. */
    async getStatus() {
      const connection = await loadConnection();
      return {
        status: await checkConnection(connection),
        directoryName: connection?.directoryName ?? null,
        isLocalStorage: connection?.isLocalStorage ?? false,
      };
    },

    /** Forgets the directory. Files already copied stay in it. */
    async disconnect() {
      await AsyncStorage.removeItem(STORAGE_KEY);
    },
  };
}
