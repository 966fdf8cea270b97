import BackupReminder from '../../components/backup/BackupReminder';
import QueueBanner from '../../components/coach/QueueBanner';
import CheckInSection from '../../components/home/CheckInSection';
import CountdownCard from '../../components/home/CountdownCard';
import FreeCheckInsBadge from '../../components/premium/FreeCheckInsBadge';
import NoShowState from '../../components/shows/NoShowState';
import AppText from '../../components/ui/AppText';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import TabHeader from '../../components/ui/TabHeader';
import { formatLongDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useGetActiveShowQuery } from '../../store/showEndpoints';

export default function HomeScreen({ navigation }) {
  const currentDate = useCurrentDate();
  const showQuery = useGetActiveShowQuery();
  const show = showQuery.data;
  const banners = (
    <>
      <QueueBanner onReconnect={() => navigation.navigate('CoachSharing')} />
      <BackupReminder />
    </>
  );

  if (!hasLoaded(showQuery)) {
    return (
      <Screen hasGlow>
        <QueryFallback queries={[showQuery]} />
      </Screen>
    );
  }

  const subtitle = (
    <Stack isRow isSpread isWrapping>
      <AppText tone="secondary">{formatLongDate(currentDate)}</AppText>
      <FreeCheckInsBadge />
    </Stack>
  );
  return (
    <Screen hasGlow>
      <TabHeader title={show?.name ?? 'Quarter Turn'} subtitle={subtitle} />
      {show ? (
        <>
          <CountdownCard show={show} />
          <CheckInSection show={show}>{banners}</CheckInSection>
        </>
      ) : (
        <>
          {banners}
          <NoShowState />
        </>
      )}
    </Screen>
  );
}
