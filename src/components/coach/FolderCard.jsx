import { StyleSheet, View } from 'react-native';
import { formatShortDate, getLocalDate, getLocalTime } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

const STATE_BADGES = {
  ok: { title: 'Connected', tone: 'success' },
  recreating: { title: 'Setting up', tone: 'warning' },
  broken: { title: 'No access', tone: 'danger' },
};

const CONNECTED_TEXT =
  'Each check-in you save is copied here. If the app’s folder goes missing, it makes a new one.';
const DISCONNECTED_TEXT =
  'Pick a cloud folder that you share with your coach. Each check-in you save from then on is copied there; earlier ones go only when you send them. If your cloud app isn’t in the picker, use e-mail.';

export default function FolderCard({
  link: { directoryName, folderState, isLocalStorage, lastSyncAt },
}) {
  const currentDate = useCurrentDate();
  const isConnected = folderState !== 'disconnected';
  const syncText = lastSyncAt
    ? `Last sync ${formatShortDate(getLocalDate(lastSyncAt), currentDate)}, ${getLocalTime(lastSyncAt)}`
    : 'Nothing copied yet';
  return (
    <>
      <Card>
        <Stack isRow gap="md">
          <IconCircle name={isConnected ? 'folder' : 'folder-open-outline'} />
          <Stack isRow isFilling isWrapping gap="xs">
            <View style={styles.texts}>
              <AppText variant="rowTitle">
                {isConnected ? directoryName : 'No folder connected'}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {syncText}
              </AppText>
            </View>
            {isConnected && <Badge {...STATE_BADGES[folderState]} />}
          </Stack>
        </Stack>
        <AppText tone="secondary">{isConnected ? CONNECTED_TEXT : DISCONNECTED_TEXT}</AppText>
      </Card>
      {isLocalStorage && (
        <Banner
          icon="phone-portrait-outline"
          title="This folder seems to be on your phone"
          message="Your coach can’t see it. Pick a folder in your cloud app, or use e-mail."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The badge moves below a name that needs the width.
  texts: { flexGrow: 1, maxWidth: '100%' },
});
