import { useState } from 'react';

/** Returns [size, handleLayout]. size is null until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one can report a width of 0.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, handleLayout];
}
