import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, SPACING } from '../../constants/theme';
import { formatShowDetails } from '../../domain/shows';
import { useShowSummary } from '../../hooks/useShowSummary';
import PoseIllustration from '../setup/PoseIllustration';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import PhotoTile from '../ui/PhotoTile';
import Stack from '../ui/Stack';
import ShowButton from './ShowButton';

const COVER_HEIGHT = 88;

/** Makes every space non-breaking except after a middle dot, so a date or weight stays whole. */
function restrictLineBreaks(details) {
  return details.replaceAll(' ', '\u00a0').replaceAll('·\u00a0', '· ');
}

export default function ShowCard({ show, onPress }) {
  const summary = useShowSummary(show);
  const coverPhoto = summary?.previewPhotos.at(-1);
  return (
    <ShowButton show={show} summary={summary} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.cover}>
          {coverPhoto && <PhotoTile photo={coverPhoto} />}
          {summary && !coverPhoto && (
            <PoseIllustration poseId="front" division={show.division} height={COVER_HEIGHT} />
          )}
        </View>
        <Stack isFilling>
          <AppText variant="rowTitle">{show.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {restrictLineBreaks(formatShowDetails(show))}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {restrictLineBreaks(summary?.text ?? '')}
          </AppText>
        </Stack>
        <Icon name="ellipsis-horizontal" tone="secondary" />
      </Card>
    </ShowButton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: SPACING.lg },
  cover: { width: COVER_HEIGHT * PHOTO_ASPECT_RATIO, height: COVER_HEIGHT },
});
