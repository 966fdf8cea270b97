import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import ControlPanel from '../panel/ControlPanel';
import { createBrowserSections } from './browserControls';

// In a frame of its own, the app sees a window of phone size.
const FRAME_STYLE = {
  width: 390,
  height: '100%',
  border: '8px solid #05070d',
  borderRadius: 36,
  boxSizing: 'content-box',
};

function subscribeToPreview(listener) {
  addEventListener('previewready', listener);
  return () => removeEventListener('previewready', listener);
}

export default function DesktopFrame() {
  const [initialUrl] = useState(location.href);
  const services = useSyncExternalStore(subscribeToPreview, () => globalThis.previewServices);
  return (
    <View style={styles.page}>
      <View style={styles.columns}>
        <iframe title="Quarter Turn" src={initialUrl} allow="camera" style={FRAME_STYLE} />
        <View style={styles.panel}>
          {services && <ControlPanel sections={createBrowserSections(services)} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: '#2b2f3a',
  },
  columns: { flex: 1, maxHeight: 844, flexDirection: 'row', alignItems: 'center', gap: 24 },
  panel: { width: 310, height: '100%' },
});
