import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import Icon from './Icon';

/** Fills its parent with the image at uri, or with a placeholder when the file cannot be read. */
export default function FileImage({ uri, label, ...imageProps }) {
  const { files } = useServices();
  const [failedUri, setFailedUri] = useState(null);

  if (failedUri === uri) {
    return (
      <View accessible role="img" aria-label="Photo file is missing" style={styles.placeholder}>
        <Icon name="image-outline" size={28} tone="secondary" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: files.getDisplayUri(uri) }}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      // A disk cache would keep a copy of the photo after its deletion.
      cachePolicy="memory"
      contentFit="contain"
      recyclingKey={uri}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
