import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import {
  FAILURE_TEXTS,
  FALLBACK_NOTICES,
  getCurrentSlot,
  getPrompt,
} from '../../domain/capturePrompts';
import { joinDetails } from '../../domain/text';
import { useSettings } from '../../hooks/useSettings';
import PoseIllustration from '../setup/PoseIllustration';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import CountNumber from './CountNumber';
import { getPhaseAppearance } from './phaseAppearance';

/** Everything drawn over the preview: state banner, count and prompt. children follow the prompt. */
export default function CaptureStatus({ session, previewHeight, children }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const prompt = getPrompt(session, useSettings().voicePhrase);
  const { title, icon, color, textTone } = getPhaseAppearance(session);
  const { phase, orderIndex, slots } = session;
  const slot = getCurrentSlot(session);

  return (
    <View style={styles.container}>
      <Stack isRow gap="sm" style={[styles.banner, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={22} tone={textTone} />
        <AppText
          variant="sectionTitle"
          tone={textTone}
          allowFontScaling={false}
          style={styles.bannerText}
        >
          {joinDetails(title, `${orderIndex + 1} of ${slots.length}`)}
        </AppText>
      </Stack>
      {session.hasFallenBack && phase === 'waiting' && (
        <Stack isRow gap="sm" role="alert" style={styles.notice}>
          <Icon name="alert-circle" size={22} tone="warning" />
          <AppText variant="rowTitle" tone="warning" style={styles.noticeText}>
            {FALLBACK_NOTICES[session.trigger]}
          </AppText>
        </Stack>
      )}
      {!slot.ghost && phase === 'waiting' && (
        <View accessible role="img" aria-label="Pose example" style={styles.example}>
          <PoseIllustration
            poseId={slot.poseId}
            division={session.division}
            height={previewHeight * 0.18}
          />
        </View>
      )}
      {phase === 'counting' && (
        <CountNumber key={session.count} count={session.count} fontSize={previewHeight * 0.55} />
      )}
      <Stack gap="md" style={styles.prompts}>
        {prompt && (
          <AppText
            variant="display"
            tone="white"
            isCentered
            allowFontScaling={false}
            style={styles.prompt}
          >
            {prompt}
          </AppText>
        )}
        {phase === 'failed' && (
          <AppText variant="rowTitle" tone="white" role="alert" isCentered>
            {FAILURE_TEXTS[session.failure].advice}
          </AppText>
        )}
        {children}
      </Stack>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
    banner: {
      alignSelf: 'center',
      paddingHorizontal: SPACING.xl,
      paddingVertical: 9,
      borderBottomLeftRadius: RADIUS.button,
      borderBottomRightRadius: RADIUS.button,
    },
    bannerText: { fontSize: 20 },
    notice: { padding: SPACING.md, borderRadius: RADIUS.input, backgroundColor: colors.photoTag },
    noticeText: { flex: 1 },
    example: {
      alignSelf: 'flex-start',
      padding: SPACING.xs,
      borderRadius: RADIUS.input,
      backgroundColor: colors.scrim,
    },
    prompts: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.xl },
    prompt: { fontSize: 48, lineHeight: 54, letterSpacing: -1.8 },
  });
