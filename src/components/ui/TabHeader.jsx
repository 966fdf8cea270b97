import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Stack from './Stack';

const LONG_TITLE_LENGTH = 19;

/** The title of a tab. subtitle is text or an element; children are the actions on the right. */
export default function TabHeader({ title, subtitle, children }) {
  return (
    <Stack isRow gap="sm">
      <Stack isFilling>
        <AppText
          variant="screenTitle"
          role="heading"
          maxFontSizeMultiplier={1.15}
          style={title.length >= LONG_TITLE_LENGTH && styles.longTitle}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText tone="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  longTitle: { fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
});
