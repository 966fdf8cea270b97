import { getFileName } from '../../src/domain/paths';

function downloadFile({ name, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = name;
  link.click();
}

/** Resolves with the { name, bytes } of the files chosen on this computer. */
function chooseFiles() {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  const readFile = async (file) => ({
    name: file.name,
    bytes: new Uint8Array(await file.arrayBuffer()),
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Promise.all([...input.files].map(readFile))));
    input.click();
  });
}

/** Moves files between the fakes and this computer. */
export function createFileSection({ backupPicker, files, photoPicker, sharing }) {
  async function downloadBackup() {
    const backup = await backupPicker.pickFile();
    if (backup) {
      downloadFile({ name: getFileName(backup.uri), bytes: files.getEntry(backup.uri) });
    }
  }

  async function chooseBackup() {
    const [{ name, bytes }] = await chooseFiles();
    backupPicker.addFile(name, bytes);
  }

  async function choosePhotos() {
    photoPicker.selection = await chooseFiles();
  }

  return {
    title: 'Files',
    controls: [
      {
        title: 'Download last share',
        onPress: () => sharing.shares.at(-1)?.files.forEach(downloadFile),
      },
      { title: 'Download backup', onPress: downloadBackup },
      { title: 'Set file to restore', onPress: chooseBackup },
      { title: 'Set photos to import', onPress: choosePhotos },
    ],
  };
}
