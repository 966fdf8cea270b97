import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatPercent } from '../../domain/text';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import AppText from './AppText';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';
import Stack from './Stack';

/** Keeps the screen awake while mounted. progress ranges from 0 to 1. */
export default function ProgressDialog({ icon, title, message, progress, onCancel }) {
  useKeepAwake();
  return (
    <Dialog
      icon={icon}
      title={title}
      message={message}
      actions={[{ title: 'Cancel', variant: 'secondary', onPress: onCancel }]}
    >
      <Stack gap="sm" style={styles.progress}>
        <ProgressBar label={title} progress={progress} />
        <AppText variant="bodyStrong" tone="accent" isCentered isNumeric>
          {formatPercent(progress)}
        </AppText>
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.md },
});
