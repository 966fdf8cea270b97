import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCoachLink } from '../../store/coach/coachSlice';
import Row from '../ui/Row';

export default function CoachSharingRow() {
  const navigation = useNavigation();
  const { method, directoryName, email } = useSelector(selectCoachLink);
  const destination = method === 'folder' ? directoryName : email;
  return (
    <Row
      icon="paper-plane-outline"
      title="Coach sharing"
      caption={destination || 'Not set up'}
      onPress={() => navigation.navigate('CoachSharing')}
    />
  );
}
