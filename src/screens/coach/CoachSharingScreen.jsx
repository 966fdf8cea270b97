import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import CheckInStatusList from '../../components/coach/CheckInStatusList';
import CoachDetails from '../../components/coach/CoachDetails';
import FolderActions from '../../components/coach/FolderActions';
import FolderCard from '../../components/coach/FolderCard';
import QueueBanner from '../../components/coach/QueueBanner';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import StackHeader from '../../components/ui/StackHeader';
import { isFolderConnected } from '../../domain/coachStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConnectFolder } from '../../hooks/useConnectFolder';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { selectCoachLink } from '../../store/coach/coachSlice';
import { setCoachMethod } from '../../store/coach/coachThunks';

const METHOD_OPTIONS = [
  { value: 'email', label: 'E-mail', icon: 'mail' },
  { value: 'folder', label: 'Cloud folder', icon: 'cloud' },
];

// The iOS share sheet cannot prefill a recipient.
const RECIPIENT_HINT =
  Platform.OS === 'ios'
    ? 'Pick your mail app and add your coach’s address.'
    : 'Pick your mail app and send.';

export default function CoachSharingScreen({ navigation }) {
  const dispatch = useDispatch();
  const link = useSelector(selectCoachLink);
  const { isLocked } = usePremiumGate('export');
  const handleConnect = useConnectFolder();
  const [handleMethodChange] = useAsyncAction(
    (method) => dispatch(setCoachMethod(method)),
    'Couldn’t save that setting. Try again.',
  );
  const isFolder = link.method === 'folder';
  const isConnected = isFolderConnected(link);

  return (
    <Screen
      header={<StackHeader title="Coach sharing" />}
      footer={isFolder && <FolderActions isConnected={isConnected} />}
    >
      <SegmentedControl
        label="Sharing method"
        options={METHOD_OPTIONS}
        value={link.method}
        onChange={handleMethodChange}
      />
      {isFolder ? (
        <FolderCard link={link} />
      ) : (
        <AppText tone="secondary">
          Your coach gets your photos, a contact sheet and your numbers. {RECIPIENT_HINT}
        </AppText>
      )}
      {isConnected && isLocked && (
        <Banner
          icon="diamond-outline"
          title="Copying is paused"
          message="New check-ins go to the folder with Premium."
          action={{ title: 'Upgrade', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <QueueBanner onReconnect={handleConnect} />
      <CoachDetails link={link} />
      <CheckInStatusList link={link} />
    </Screen>
  );
}
