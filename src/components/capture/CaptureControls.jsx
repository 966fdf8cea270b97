import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomClearance';
import {
  poseSkipped,
  retakeRequested,
  sessionEnded,
  sessionPaused,
  triggerFired,
} from '../../store/capture/captureSlice';
import LabeledIconButton from '../ui/LabeledIconButton';
import Touchable from '../ui/Touchable';

export default function CaptureControls({ isInterrupted }) {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.controls, { paddingBottom }]}>
      <LabeledIconButton
        icon="refresh"
        title="Retake"
        onPress={() => dispatch(retakeRequested())}
      />
      <LabeledIconButton
        icon="pause"
        title="Pause"
        isDisabled={isInterrupted}
        onPress={() => dispatch(sessionPaused())}
      />
      <Touchable
        label="Start countdown"
        isDisabled={isInterrupted}
        onPress={() => dispatch(triggerFired())}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <LabeledIconButton
        icon="play-skip-forward"
        title="Skip"
        onPress={() => dispatch(poseSkipped())}
      />
      <LabeledIconButton icon="stop" title="End" onPress={() => dispatch(sessionEnded())} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    controls: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      paddingTop: SPACING.sm,
      backgroundColor: colors.scrim,
    },
    shutter: {
      width: 76,
      height: 76,
      marginHorizontal: SPACING.xs,
      marginBottom: SPACING.md,
      padding: SPACING.xs,
      borderRadius: RADIUS.full,
      borderWidth: 4,
      borderColor: colors.primary,
    },
    shutterCenter: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.white },
  });
