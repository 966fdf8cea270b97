import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

const SHORT_WINDOW_HEIGHT = 640;
const LONG_PROMPT_LENGTH = 24;

/** The frame, state banner, count and prompt over the preview. children follow the prompt. */
export default function CaptureStatus({ session, previewHeight, children }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const prompt = getPrompt(session, useSettings().voicePhrase);
  const { title, icon, color, textTone } = getPhaseAppearance(session);
  const { phase, orderIndex, slots } = session;
  const slot = getCurrentSlot(session);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isCompact = isShortWindow && (phase === 'failed' || prompt?.length > LONG_PROMPT_LENGTH);
  const hasExample =
    phase === 'waiting' && !slot.ghost && !session.framingInstruction && !isCompact;

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { borderColor: colors[color] }]} />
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
      {hasExample && (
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
            style={!isCompact && styles.prompt}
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
    frame: { position: 'absolute', inset: 0, borderRadius: RADIUS.sheet, borderWidth: 6 },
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
