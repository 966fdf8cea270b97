import AppText from './AppText';
import Stack from './Stack';

/** The title of a tab. subtitle is text or an element; children are the actions on the right. */
export default function TabHeader({ title, subtitle, children }) {
  return (
    <Stack isRow gap="sm">
      <Stack isFilling>
        <AppText
          variant="screenTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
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
