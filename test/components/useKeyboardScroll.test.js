import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useKeyboardScroll } from '../../src/hooks/useKeyboardScroll';

/** Opens the keyboard over a 300 high scroll view with a 50 high input at inputY. Returns scrollTo. */
function showKeyboard({ inputY }) {
  const addListener = jest.spyOn(Keyboard, 'addListener').mockReturnValue({ remove() {} });
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  const scrollRef = { current: scrollView };
  const input = { measureLayout: (_contentView, onSuccess) => onSuccess(0, inputY, 100, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const { result } = renderHook(() => useKeyboardScroll(scrollRef));
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });

  const [, handleKeyboardShow] = addListener.mock.lastCall;
  handleKeyboardShow();
  return scrollView.scrollTo;
}

test('scrolls to an input that the keyboard covers', () => {
  expect(showKeyboard({ inputY: 400 })).toHaveBeenCalledWith({ y: 182 });
});

test('does not scroll for a visible input', () => {
  expect(showKeyboard({ inputY: 100 })).not.toHaveBeenCalled();
});
