import { formatPrepStage, formatShortPrepStage, getPrepProgress } from '../../domain/prep';
import { formatShowDetails } from '../../domain/shows';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useShowSummary } from '../../hooks/useShowSummary';
import PhotoStrip from '../library/PhotoStrip';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import Stack from '../ui/Stack';
import ShowButton from './ShowButton';

export default function ActiveShowCard({ show, onPress }) {
  const currentDate = useCurrentDate();
  const summary = useShowSummary(show);
  return (
    <ShowButton show={show} summary={summary} onPress={onPress}>
      <Card>
        <Stack>
          <Stack isRow gap="sm">
            <Stack isFilling>
              <AppText variant="sectionTitle">{show.name}</AppText>
            </Stack>
            <Badge title="Active" tone="success" />
            <Icon name="ellipsis-horizontal" tone="secondary" />
          </Stack>
          <AppText tone="secondary">{formatShowDetails(show)}</AppText>
        </Stack>
        <PhotoStrip
          photos={summary?.previewPhotos ?? []}
          getTag={(photo) => formatShortPrepStage(show, photo.localDate)}
        />
        {show.showDate && (
          <ProgressBar
            label="Prep progress"
            progress={getPrepProgress(show.prepStartDate, show.showDate, currentDate)}
          />
        )}
        <Stack isRow isSpread isWrapping>
          <AppText variant="captionStrong">{formatPrepStage(show, currentDate)}</AppText>
          <AppText variant="caption" tone="secondary">
            {summary?.text}
          </AppText>
        </Stack>
      </Card>
    </ShowButton>
  );
}
