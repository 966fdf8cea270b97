import { useEffect, useState } from 'react';
import { IMPORT_MAX_PHOTO_COUNT } from '../constants/limits';
import { useServices } from '../context/ServicesContext';
import { createDrafts } from '../lib/import/photoImport';
import { createTemporaryDirectoryUri, discardDirectory } from '../lib/library/temporaryFiles';
import { useAsyncAction } from './useAsyncAction';
import { useProgressTask } from './useProgressTask';

/** Holds the picked photos of an import. Their files are deleted after unmounting. */
export function useImportDrafts() {
  const services = useServices();
  const { photoPicker } = services;
  const { progress, runTask, cancelTask } = useProgressTask();
  const [directoryUri] = useState(() => createTemporaryDirectoryUri(services));
  const [drafts, setDrafts] = useState([]);
  const [unreadableNames, setUnreadableNames] = useState([]);

  useEffect(() => {
    return () => {
      discardDirectory(services, directoryUri);
    };
  }, [directoryUri, services]);

  const [loadPhotos, isLoading] = useAsyncAction(async (pickPhotos) => {
    const pickedPhotos = await pickPhotos();
    if (pickedPhotos.length === 0) {
      return;
    }
    await runTask(async ({ reportProgress }) => {
      const result = await createDrafts(services, { pickedPhotos, directoryUri, reportProgress });
      setDrafts(result.drafts);
      setUnreadableNames(result.unreadableNames);
    });
  }, 'Couldn’t load your photos. Check your free space and try again.');

  return {
    drafts,
    unreadableNames,
    isLoading,
    progress,
    cancelTask,
    pickFromPhotos: () => loadPhotos(() => photoPicker.pickFromPhotos(IMPORT_MAX_PHOTO_COUNT)),
    pickFromFiles: () => loadPhotos(() => photoPicker.pickFromFiles(IMPORT_MAX_PHOTO_COUNT)),
    updateDrafts: (draftIds, changes) =>
      setDrafts(
        drafts.map((draft) => (draftIds.includes(draft.id) ? { ...draft, ...changes } : draft)),
      ),
    removeDraft: (draftId) => setDrafts(drafts.filter((draft) => draft.id !== draftId)),
  };
}
