import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetRecognitionSupportQuery } from '../../store/speechEndpoints';
import Banner from '../ui/Banner';

/** Renders nothing when on-device recognition is ready. */
export default function VoiceSupportBanner() {
  const { speech } = useServices();
  const { data: support, refetch } = useGetRecognitionSupportQuery();
  const [handleDownload, isDownloading] = useAsyncAction(async () => {
    await speech.downloadRecognitionModel();
    await refetch();
  }, 'Couldn’t download the language. Check your connection and try again.');

  if (support === 'downloadable') {
    return (
      <Banner
        icon="cloud-download-outline"
        title="Voice needs your language"
        message="Download it once, and your phone listens offline."
        action={{ title: 'Download', isDisabled: isDownloading, onPress: handleDownload }}
      />
    );
  }
  if (support === 'unavailable') {
    return (
      <Banner
        icon="mic-off-outline"
        title="This phone can’t listen offline"
        message="Audio never leaves your phone, so poses start when you hold still."
      />
    );
  }
  return null;
}
