import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { formatFullDate, getLocalDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import AppText from '../ui/AppText';
import ConfirmDialog from '../ui/ConfirmDialog';

/** Both are library summaries. `current` is null when the library on the phone cannot be read. */
export default function RestoreConfirmDialog({ current, backup, onAnswer }) {
  const styles = useStyles(createStyles);
  return (
    <ConfirmDialog
      icon="refresh"
      title="Replace your library?"
      message={`Everything on this phone is replaced by the backup from ${formatFullDate(getLocalDate(backup.createdAt))}. This can’t be undone.`}
      confirmTitle="Replace"
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      <View style={styles.columns}>
        <SummaryColumn title="This phone" summary={current} />
        <SummaryColumn title="Backup" summary={backup} />
      </View>
      {backup.missingPhotoCount > 0 && (
        <AppText variant="bodyStrong" tone="warning" isCentered>
          The backup is missing {formatCount(backup.missingPhotoCount, 'photo')}. You can restore
          the rest.
        </AppText>
      )}
    </ConfirmDialog>
  );
}

function formatSummaryLines(summary) {
  if (!summary) {
    return ['Can’t be read.', 'Photos that aren’t in the backup are deleted.'];
  }
  return [
    formatCount(summary.showCount, 'show'),
    formatCount(summary.checkInCount, 'check-in'),
    formatCount(summary.photoCount, 'photo'),
    formatCount(summary.measurementCount, 'number'),
    summary.latestDate && `Up to ${formatFullDate(summary.latestDate)}`,
  ].filter(Boolean);
}

function SummaryColumn({ title, summary }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.column}>
      <AppText variant="label" tone="secondary">
        {title}
      </AppText>
      <AppText variant="caption">{formatSummaryLines(summary).join('\n')}</AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    columns: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
    column: {
      flex: 1,
      gap: SPACING.xs,
      padding: 10,
      borderRadius: RADIUS.input,
      backgroundColor: colors.raised,
    },
  });
