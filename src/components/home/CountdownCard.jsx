import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { getDivisionImage } from '../../data/artwork';
import { getDivision } from '../../data/divisions';
import { formatPrepWeek, getCountdownText } from '../../domain/countdownText';
import { getPrepProgress } from '../../domain/prep';
import { formatPercent } from '../../domain/text';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import ProgressBar from '../ui/ProgressBar';
import RadialGlow from '../ui/RadialGlow';
import Stack from '../ui/Stack';

export default function CountdownCard({ show }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const currentDate = useCurrentDate();
  const { number, title, caption } = getCountdownText(show, currentDate);
  const image = getDivisionImage(show.division);

  return (
    <Card style={styles.card}>
      <RadialGlow x="74%" y={100} radius={150} color={colors.primary} opacity={0.24} />
      <View style={styles.artwork}>
        {image ? (
          <Image source={image} style={StyleSheet.absoluteFill} />
        ) : (
          <IconCircle name="body-outline" size={96} />
        )}
      </View>
      <View style={styles.texts}>
        <Badge title={getDivision(show.division).name} style={styles.badge} />
        <View accessible aria-label={number === null ? title : `${number} ${title}`}>
          {number !== null && (
            <AppText variant="hero" maxFontSizeMultiplier={1}>
              {number}{' '}
            </AppText>
          )}
          <AppText
            variant="screenTitle"
            maxFontSizeMultiplier={1.1}
            style={number === null ? styles.title : styles.unit}
          >
            {title}
          </AppText>
        </View>
        <AppText tone="secondary">{caption}</AppText>
      </View>
      {show.showDate && <PrepProgress show={show} currentDate={currentDate} />}
    </Card>
  );
}

function PrepProgress({ show, currentDate }) {
  const progress = getPrepProgress(show.prepStartDate, show.showDate, currentDate);
  return (
    <Stack gap="sm">
      <ProgressBar label="Prep progress" progress={progress} />
      <Stack isRow isSpread isWrapping>
        <AppText variant="caption" tone="secondary">
          {formatPrepWeek(show, currentDate)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          <AppText variant="captionStrong">{formatPercent(progress)}</AppText> of prep
        </AppText>
      </Stack>
    </Stack>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.xl,
      padding: SPACING.xl,
      borderRadius: RADIUS.sheet,
      borderColor: colors.outlines.accent,
      overflow: 'hidden',
    },
    artwork: {
      position: 'absolute',
      top: SPACING.sm,
      right: SPACING.xs,
      width: '50%',
      maxWidth: 184,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
    },
    texts: { minHeight: 152, maxWidth: '64%', alignItems: 'flex-start' },
    badge: { marginBottom: 'auto' },
    title: { fontSize: 24, lineHeight: 30 },
    unit: { marginTop: -SPACING.xs, fontSize: 21, lineHeight: 26, fontWeight: '700' },
  });
