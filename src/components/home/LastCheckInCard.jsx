import { useNavigation } from '@react-navigation/native';
import { formatDaysAgo, formatShortDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import LinkHeading from '../library/LinkHeading';
import PhotoStrip from '../library/PhotoStrip';
import Card from '../ui/Card';
import Touchable from '../ui/Touchable';

export default function LastCheckInCard({ checkIn }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const detail = joinDetails(
    formatShortDate(checkIn.localDate, currentDate),
    formatDaysAgo(checkIn.localDate, currentDate),
  );
  return (
    <Touchable
      label={`Last check-in, ${detail}`}
      onPress={() => navigation.navigate('CheckInDetail', { checkInId: checkIn.id })}
    >
      <Card>
        <LinkHeading title="Last check-in" detail={detail} />
        <PhotoStrip photos={checkIn.photos} />
      </Card>
    </Touchable>
  );
}
