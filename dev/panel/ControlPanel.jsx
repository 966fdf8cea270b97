import { useReducer } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../src/components/ui/AppText';
import Stack from '../../src/components/ui/Stack';
import Touchable from '../../src/components/ui/Touchable';
import { THEMES } from '../../src/constants/theme';

/** Draws { title, controls } sections; see controls.js. */
export default function ControlPanel({ sections }) {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  async function runControl(control) {
    await control.onPress();
    forceRender();
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {sections.map((section) => (
        <Stack key={section.title} gap="sm">
          <AppText variant="label" tone="secondary">
            {section.title}
          </AppText>
          <Stack isRow isWrapping gap="xs">
            {section.controls.map((control) => (
              <Touchable
                key={control.title}
                onPress={() => runControl(control)}
                style={[styles.control, control.isSelected?.() && styles.selected]}
              >
                <AppText variant="badge">{control.title}</AppText>
              </Touchable>
            ))}
          </Stack>
        </Stack>
      ))}
    </ScrollView>
  );
}

const { colors } = THEMES.dark;

const styles = StyleSheet.create({
  panel: { borderRadius: 20, backgroundColor: colors.background },
  content: { gap: 18, padding: 16 },
  control: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.primarySolid },
});
