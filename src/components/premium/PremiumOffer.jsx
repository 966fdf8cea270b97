import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FREE_CHECK_IN_COUNT } from '../../constants/limits';
import { LINEUP_IMAGE } from '../../data/artwork';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';

// In a shorter window, the image would push the benefits under the footer.
const LINEUP_MIN_WINDOW_HEIGHT = 700;

const FEATURE_REASONS = {
  checkIn: `You’ve used your ${FREE_CHECK_IN_COUNT} free check-ins.`,
  export: 'Exports and coach sharing are part of Premium.',
  import: 'Importing photos is part of Premium.',
  cutout: 'Background removal is part of Premium.',
  show: 'A second show is part of Premium.',
};

const BENEFITS = [
  { icon: 'infinite', title: 'Unlimited check-ins' },
  { icon: 'paper-plane', title: 'Coach sharing, exports and timelapses' },
  { icon: 'cut', title: 'Background removal' },
  { icon: 'images', title: 'Import your older photos' },
  { icon: 'trophy', title: 'Every show of your career' },
];

export default function PremiumOffer({ feature }) {
  const hasLineup = useWindowDimensions().height >= LINEUP_MIN_WINDOW_HEIGHT;
  return (
    <>
      {hasLineup && <Image source={LINEUP_IMAGE} contentFit="contain" style={styles.lineup} />}
      <Stack gap="xs" style={styles.heading}>
        <Badge title="Quarter Turn Premium" tone="warning" />
        <AppText variant="screenTitle" role="heading" isCentered>
          Track the whole prep
        </AppText>
        <AppText tone="secondary" isCentered>
          {FEATURE_REASONS[feature] ?? 'Every week, from day one to the stage.'}
        </AppText>
      </Stack>
      <Card>
        {BENEFITS.map(({ icon, title }) => (
          <Stack key={icon} isRow gap="md">
            <Icon name={icon} tone="warning" />
            <AppText variant="rowTitle" style={styles.benefit}>
              {title}
            </AppText>
          </Stack>
        ))}
      </Card>
      <AppText variant="caption" tone="secondary" isCentered>
        Viewing, comparing and backups stay free.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  lineup: { flexGrow: 1, minHeight: 90 },
  heading: { alignItems: 'center' },
  benefit: { flex: 1, fontSize: 15, fontWeight: '500' },
});
