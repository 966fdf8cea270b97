import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the field's error message.
const FIELD_MARGIN = 32;

/**
 * Scrolls the focused input above the keyboard, which iOS does not do for a multiline input or a
 * scroll view that shrinks. Returns props for the ScrollView of scrollRef.
 */
export function useKeyboardScroll(scrollRef) {
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealField(_x, y, _width, height) {
      const targetOffset = y + height + FIELD_MARGIN - viewportRef.current.height;
      if (targetOffset > viewportRef.current.offset) {
        scrollRef.current.scrollTo({ y: targetOffset });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollRef.current?.getInnerViewRef();
      if (contentView) {
        // measureLayout does not call back for an input outside contentView.
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, revealField);
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
