import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { formatShowDetails } from '../../domain/shows';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import OptionSheet from '../ui/OptionSheet';
import Touchable from '../ui/Touchable';

/** A showId of null selects all shows. */
export default function ShowSelector({ shows, showId, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: 'All shows' },
    ...shows.map((show) => ({
      value: show.id,
      label: show.name,
      caption: formatShowDetails(show),
    })),
  ];
  const { label } = options.find((option) => option.value === showId);

  return (
    <>
      <Touchable label={`Show: ${label}`} onPress={() => setIsOpen(true)} style={styles.selector}>
        <AppText variant="bodyStrong" tone="accent" numberOfLines={1} style={styles.name}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={14} tone="accent" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Show"
          options={options}
          value={showId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.md,
  },
  name: { flexShrink: 1 },
});
