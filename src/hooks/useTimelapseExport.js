import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { createTemporaryDirectoryUri, discardSharedDirectory } from '../lib/library/temporaryFiles';
import { createTimelapse } from '../lib/timelapse/timelapse';
import { libraryApi } from '../store/libraryApi';
import { useFallibleAction } from './useAsyncAction';
import { useProgressTask } from './useProgressTask';
import { useQuestion } from './useQuestion';
import { useSettings } from './useSettings';

/** Creates timelapse videos, which are deleted after unmounting. See TimelapseDialogs for the rest. */
export function useTimelapseExport() {
  const dispatch = useDispatch();
  const services = useServices();
  const settings = useSettings();
  const { runTask, ...task } = useProgressTask();
  const cutoutQuestion = useQuestion();
  const [directoryUri] = useState(() => createTemporaryDirectoryUri(services));
  const [videoUri, setVideoUri] = useState(null);

  useEffect(() => {
    return () => {
      discardSharedDirectory(services, directoryUri);
      // The preview and the export can have stored cutouts.
      dispatch(libraryApi.util.invalidateTags(['Photo']));
    };
  }, [directoryUri, dispatch, services]);

  const [createVideo, failure] = useFallibleAction(async (options) => {
    const outputDirectoryUri = `${directoryUri}/${services.ids.createId()}`;
    setVideoUri(
      await runTask((runningTask) =>
        createTimelapse(
          services,
          { ...options, settings, outputDirectoryUri },
          { ...runningTask, confirmOriginal: cutoutQuestion.askQuestion },
        ),
      ),
    );
  });

  return {
    videoUri,
    createVideo,
    closeVideo: () => setVideoUri(null),
    dialogProps: { task, cutoutQuestion, failure },
  };
}
