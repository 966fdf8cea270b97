import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import Icon from './Icon';

/** Fills its parent with the image at `path`, relative to the document directory. */
export default function StoredImage({ path, label, contentFit = 'contain', style, ...imageProps }) {
  const { files } = useServices();
  const [failedPath, setFailedPath] = useState(null);

  if (failedPath === path) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo file is missing"
        style={[styles.placeholder, style]}
      >
        <Icon name="image-outline" size={28} tone="secondary" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: files.getDisplayUri(files.getDocumentUri(path)) }}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      // A disk cache would keep a copy of the photo after its deletion.
      cachePolicy="memory"
      contentFit={contentFit}
      recyclingKey={path}
      onError={() => setFailedPath(path)}
      style={[StyleSheet.absoluteFill, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
