import { useRef } from 'react';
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

/** Shows the exact image that is shared. */
export default function ShareComparisonSheet({ comparison, layers, mode, blend, onClose }) {
  const styles = useStyles(createStyles);
  const services = useServices();
  const cardRef = useRef(null);
  const width = useWindowDimensions().width - 2 * SPACING.sm;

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
        <Button title="Share image" icon="share-outline" isBusy={isSharing} onPress={handleShare} />
      }
      onClose={onClose}
    >
      <View ref={cardRef} collapsable={false} style={styles.card}>
        <ComparisonPanes
          layers={layers}
          mode={mode}
          blend={blend}
          size={{ width, height: width * 0.92 }}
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
