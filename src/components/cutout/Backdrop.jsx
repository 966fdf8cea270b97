import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { getBackdrop } from '../../constants/backdrops';

export default function Backdrop({ backdropId, style = StyleSheet.absoluteFill }) {
  return <LinearGradient colors={getBackdrop(backdropId).colors} style={style} />;
}
