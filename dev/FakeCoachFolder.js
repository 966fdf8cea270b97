import { convertUriToPath, getFileName } from '../src/domain/paths';

/** An in-memory cloud directory. It calls only the service methods of files and network. */
export class FakeCoachFolder {
  /** What the picker returns; null simulates a cancellation. */
  pickerResult = { directoryName: 'Coach check-ins', isLocalStorage: false };
  /** The picked directory, or null when not connected. */
  parent = null;
  isParentReachable = true;
  /** The current subdirectory, or null when it does not exist. */
  folderId = null;
  isWritable = true;
  /** The files in the current subdirectory. */
  bytesByName = new Map();
  createdFolderCount = 0;
  uploadCount = 0;
  /** { uploadNumber, status } makes that call of upload, counted from 1, fail with status. */
  uploadFailure = null;
  /** Makes only this service offline, whatever network reports. */
  isOffline = false;

  constructor({ files, network }) {
    this.files = files;
    this.network = network;
  }

  async connect() {
    if (!this.pickerResult) {
      return null;
    }
    if (this.pickerResult !== this.parent) {
      this.deleteFolder();
    }
    this.parent = this.pickerResult;
    this.isParentReachable = true;
    return this.parent;
  }

  async ensureFolder() {
    const { status } = await this.getStatus();
    if (status === 'offline' || status === 'accessRevoked') {
      return { status, folderId: null };
    }
    if (status === 'notFound' || !this.isWritable) {
      this.createdFolderCount += 1;
      this.folderId = `folder-${this.createdFolderCount}`;
      this.bytesByName = new Map();
      this.isWritable = true;
    }
    return { status: 'ok', folderId: this.folderId };
  }

  async upload({ uri }) {
    const bytes = await this.files.readBytes(uri);
    this.uploadCount += 1;
    if (this.uploadCount === this.uploadFailure?.uploadNumber) {
      return { status: this.uploadFailure.status };
    }
    const { status } = await this.getStatus();
    if (status !== 'ok') {
      return { status };
    }
    if (!this.isWritable) {
      return { status: 'accessRevoked' };
    }
    this.bytesByName.set(getFileName(convertUriToPath(uri)), bytes);
    return { status: 'ok' };
  }

  async getStatus() {
    return {
      status: await this.checkConnection(),
      directoryName: this.parent?.directoryName ?? null,
      isLocalStorage: this.parent?.isLocalStorage ?? false,
    };
  }

  async disconnect() {
    this.parent = null;
    this.folderId = null;
  }

  // The methods below are not part of the service.

  listFileNames() {
    return [...this.bytesByName.keys()].sort();
  }

  deleteFolder() {
    this.folderId = null;
    this.bytesByName = new Map();
  }

  /** Refuses writes to the current subdirectory. As on a device, only upload detects this. */
  revokeAccess() {
    this.isWritable = false;
  }

  /** Makes the picked directory unreachable until the next connect. */
  revokeParentAccess() {
    this.isParentReachable = false;
  }

  async checkConnection() {
    if (this.isOffline || !(await this.network.isOnline())) {
      return 'offline';
    }
    if (!this.parent || !this.isParentReachable) {
      return 'accessRevoked';
    }
    return this.folderId ? 'ok' : 'notFound';
  }
}
