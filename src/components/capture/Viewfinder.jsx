import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { getCurrentSlot } from '../../domain/capturePrompts';
import StoredImage from '../ui/StoredImage';
import ShutterFlash from './ShutterFlash';

/** The camera preview with the ghost. */
export default function Viewfinder({ session, height, onCameraError }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { Preview } = useServices().camera;
  const { phase, trigger, cameraFacing, ghostOpacity } = session;
  const { ghost } = getCurrentSlot(session);
  const isSampling = phase === 'framing' || (phase === 'waiting' && trigger === 'stillness');

  return (
    <View style={[styles.viewfinder, { height }]}>
      {/* Unmounting after a failure makes Resume start the camera again. */}
      {phase !== 'failed' && (
        <Preview facing={cameraFacing} isSampling={isSampling} onError={onCameraError} />
      )}
      {ghost && ghostOpacity > 0 && (
        <View
          accessible
          role="img"
          aria-label="Ghost of last photo"
          style={[
            StyleSheet.absoluteFill,
            cameraFacing === 'front' && styles.mirrored,
            { opacity: ghostOpacity },
          ]}
        >
          <StoredImage path={ghost.fileUri} />
        </View>
      )}
      {phase !== 'counting' && (
        <LinearGradient colors={[colors.transparent, colors.photoTag]} style={styles.promptShade} />
      )}
      {phase === 'paused' && <View style={styles.pauseShade} />}
      {phase === 'shooting' && <ShutterFlash key={session.shotNumber} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    viewfinder: {
      position: 'absolute',
      left: 0,
      right: 0,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    mirrored: { transform: [{ scaleX: -1 }] },
    promptShade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '32%' },
    pauseShade: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  });
