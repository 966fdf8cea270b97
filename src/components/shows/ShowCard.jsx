import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatShowDetails } from '../../domain/shows';
import { useShowSummary } from '../../hooks/useShowSummary';
import PoseIllustration from '../setup/PoseIllustration';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import PhotoTile from '../ui/PhotoTile';
import Stack from '../ui/Stack';
import ShowMenuTrigger from './ShowMenuTrigger';

const COVER_HEIGHT = 88;

export default function ShowCard({ show }) {
  const summary = useShowSummary(show);
  const coverPhoto = summary?.previewPhotos.at(-1);
  return (
    <ShowMenuTrigger show={show}>
      <Card style={styles.card}>
        {coverPhoto ? (
          <PhotoTile photo={coverPhoto} style={styles.cover} />
        ) : (
          <PoseIllustration poseId="front" division={show.division} height={COVER_HEIGHT} />
        )}
        <Stack isFilling>
          <AppText variant="rowTitle">{show.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatShowDetails(show)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {summary?.text}
          </AppText>
        </Stack>
        <Icon name="ellipsis-horizontal" tone="secondary" />
      </Card>
    </ShowMenuTrigger>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: SPACING.lg },
  cover: { height: COVER_HEIGHT },
});
