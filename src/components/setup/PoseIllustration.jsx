import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO } from '../../constants/theme';
import { getPoseImage } from '../../data/artwork';
import Icon from '../ui/Icon';

export default function PoseIllustration({ poseId, division, height = 48 }) {
  const image = getPoseImage(poseId, division);
  return (
    <View style={[styles.frame, { height, width: height * PHOTO_ASPECT_RATIO }]}>
      {image ? (
        <Image source={image} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="body-outline" size={height / 2} tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
