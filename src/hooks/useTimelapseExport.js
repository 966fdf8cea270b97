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

  async function exportVideo(options, runningTask) {
    // The suspended preview can still be creating a cutout that the export needs too.
    await Promise.all(dispatch(libraryApi.util.getRunningQueriesThunk()));
    const outputDirectoryUri = `${directoryUri}/${services.ids.createId()}`;
    return createTimelapse(
      services,
      { ...options, settings, outputDirectoryUri },
      { ...runningTask, confirmOriginal: cutoutQuestion.askQuestion },
    );
  }

  const [createVideo, failure] = useFallibleAction(async (options) => {
    setVideoUri(await runTask((runningTask) => exportVideo(options, runningTask)));
  });

  return {
    videoUri,
    createVideo,
    closeVideo: () => setVideoUri(null),
    dialogProps: { task, cutoutQuestion, failure },
  };
}
