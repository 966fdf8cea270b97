import { FlashList } from '@shopify/flash-list';
import { SPACING } from '../../constants/theme';
import { useBottomClearance } from '../../hooks/useBottomClearance';

// New entries are inserted at the top, where they must become visible.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list for a Screen with isScrollable false. Takes FlashList props. */
export default function PagedList({ horizontalPadding = SPACING.lg, ...listProps }) {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingBottom }}
      {...listProps}
    />
  );
}
