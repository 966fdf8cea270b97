import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Stack from './Stack';

/** The header of a pushed screen. children are the actions on the right. */
export default function StackHeader({ title, hasCloseButton = false, children }) {
  const navigation = useNavigation();
  return (
    <Stack isRow gap="sm">
      <IconButton
        icon={hasCloseButton ? 'close' : 'arrow-back'}
        label={hasCloseButton ? 'Close' : 'Go back'}
        onPress={navigation.goBack}
      />
      <AppText
        variant="pushedTitle"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: SPACING.xs },
});
