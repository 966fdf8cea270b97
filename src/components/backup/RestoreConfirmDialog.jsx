import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { formatFullDate, getLocalDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import AppText from '../ui/AppText';
import ConfirmDialog from '../ui/ConfirmDialog';
import Dialog from '../ui/Dialog';

/** Both are library summaries. `current` is null when the library on the phone cannot be read. */
export default function RestoreConfirmDialog({ current, backup, onAnswer }) {
  const styles = useStyles(createStyles);
  const backupDate = formatFullDate(getLocalDate(backup.createdAt));
  const warnings = listWarnings(current, backup).map((warning) => (
    <AppText key={warning} variant="bodyStrong" tone="warning" isCentered>
      {warning}
    </AppText>
  ));

  if (current?.showCount === 0 && current.measurementCount === 0) {
    return (
      <Dialog
        icon="refresh"
        title="Restore this backup?"
        message={`It was made on ${backupDate}.`}
        actions={[
          { title: 'Cancel', variant: 'secondary', onPress: () => onAnswer(false) },
          { title: 'Restore', onPress: () => onAnswer(true) },
        ]}
        onClose={() => onAnswer(false)}
      >
        {warnings}
        <View style={styles.columns}>
          <SummaryColumn title="Backup" summary={backup} />
        </View>
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      icon="refresh"
      title="Replace your library?"
      message={`The backup from ${backupDate} takes its place. This can’t be undone.`}
      confirmTitle="Replace"
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      {warnings}
      <View style={styles.columns}>
        <SummaryColumn title="This phone" summary={current} />
        <SummaryColumn title="Backup" summary={backup} />
      </View>
    </ConfirmDialog>
  );
}

function listWarnings(current, backup) {
  return [
    backup.missingPhotoCount > 0 &&
      `The backup is missing ${formatCount(backup.missingPhotoCount, 'photo')}. You can restore the rest.`,
    current?.pendingCheckInCount > 0 &&
      `${formatCount(current.pendingCheckInCount, 'check-in')} waiting for your coach won’t be sent.`,
  ].filter(Boolean);
}

function formatSummaryLines(summary) {
  if (!summary) {
    return ['Can’t be read.', 'Photos that aren’t in the backup are kept in Settings.'];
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
