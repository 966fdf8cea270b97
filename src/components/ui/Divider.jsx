import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';

export default function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
  });
