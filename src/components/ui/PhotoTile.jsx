import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, RADIUS } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import FileImage from './FileImage';
import PhotoTag from './PhotoTag';
import StoredImage from './StoredImage';
import Touchable from './Touchable';

export const TILE_GAP = 6;

/** A 3:4 tile of the file at uri or of photo's thumbnail, or its original until that exists. */
export default function PhotoTile({
  photo,
  uri,
  label,
  tag,
  isSelected = false,
  isDimmed = false,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {uri ? <FileImage uri={uri} /> : <StoredImage path={photo.thumbnailUri ?? photo.fileUri} />}
      {isDimmed && <View style={styles.shade} />}
      {Boolean(tag) && <PhotoTag title={tag} />}
      {isSelected && <View style={styles.selection} />}
      {children}
    </>
  );

  if (!touchableProps.onPress) {
    return (
      <View accessible={Boolean(label)} role="img" aria-label={label} style={[styles.tile, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} style={[styles.tile, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      aspectRatio: PHOTO_ASPECT_RATIO,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.raised,
      overflow: 'hidden',
    },
    shade: { position: 'absolute', inset: 0, backgroundColor: colors.black, opacity: 0.25 },
    selection: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADIUS.tile,
      borderWidth: 3,
      borderColor: colors.primary,
    },
  });
