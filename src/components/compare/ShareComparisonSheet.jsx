import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareImage, writeComparisonExport } from '../../lib/export/photoExport';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import ComparisonCaptions from './ComparisonCaptions';
import ComparisonPanes from './ComparisonPanes';

const PANE_HEIGHT_PER_WIDTH = 0.92;
// The part of the window that the sheet's margin, header, captions and button take.
const RESERVED_HEIGHT = 370;

/** Shows the exact image that is shared. */
export default function ShareComparisonSheet({ comparison, layers, mode, blend, onClose }) {
  const styles = useStyles(createStyles);
  const services = useServices();
  const cardRef = useRef(null);
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * SPACING.sm;
  const height = Math.min(width * PANE_HEIGHT_PER_WIDTH, windowSize.height - RESERVED_HEIGHT);
  const [isLoadedById, setIsLoadedById] = useState({});
  // A capture before both images are decoded would share empty panes.
  const isLoaded = comparison.photos.every((photo) => isLoadedById[photo.id]);

  const [handleShare, isSharing] = useAsyncAction(async () => {
    await shareImage(services, (directoryUri) =>
      writeComparisonExport(
        services,
        { view: cardRef.current, photos: comparison.photos },
        directoryUri,
      ),
    );
    onClose();
  }, 'Couldn’t share the image. Try again.');

  return (
    <Sheet
      title="Share comparison"
      footer={
        <Button
          title="Share image"
          icon="share-outline"
          isBusy={isSharing}
          isDisabled={!isLoaded}
          onPress={handleShare}
        />
      }
      onClose={onClose}
    >
      <View ref={cardRef} collapsable={false} style={styles.card}>
        <ComparisonPanes
          layers={layers}
          mode={mode}
          blend={blend}
          size={{ width, height }}
          onPhotoLoad={(photoId) => setIsLoadedById((current) => ({ ...current, [photoId]: true }))}
        />
        <ComparisonCaptions comparison={comparison} />
        <AppText variant="label" tone="secondary" isCentered>
          Quarter Turn
        </AppText>
      </View>
    </Sheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      marginHorizontal: -SPACING.lg,
      padding: SPACING.sm,
      paddingBottom: SPACING.md,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
  });
