import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, BackHandler, Platform } from 'react-native';
import { THEMES } from '../../src/constants/theme';
import { createDatePicker } from '../../src/services/datePicker';
import { createHaptics } from '../../src/services/haptics';
import { createKeepAwake } from '../../src/services/keepAwake';
import { createSystem } from '../../src/services/system';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-splash-screen', () => ({}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['playTap', 'light', impactAsync],
  ['playImpact', 'medium', impactAsync],
  ['playSuccess', 'success', notificationAsync],
])('haptics.%s plays the %s feedback', async (methodName, expectedFeedback, playFeedback) => {
  await createHaptics()[methodName]();

  expect(playFeedback).toHaveBeenLastCalledWith(expectedFeedback);
});

test.each([
  ['acquireLock', activateKeepAwakeAsync],
  ['releaseLock', deactivateKeepAwake],
])('keepAwake.%s passes its tag', async (methodName, libraryFunction) => {
  await createKeepAwake()[methodName]('capture');

  expect(libraryFunction).toHaveBeenCalledWith('capture');
});

describe('system', () => {
  test('the system appearance clears the native override', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

    await createSystem().applyAppearance('system', THEMES.dark.colors.background);

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  });

  test('a back button listener consumes the press', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    createSystem().subscribeToBackButton(listener);
    const [, pressBackButton] = addEventListener.mock.lastCall;

    expect(pressBackButton()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('subscribeToAppState returns a function that unsubscribes', () => {
    const subscription = { remove: jest.fn() };
    jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
    const unsubscribe = createSystem().subscribeToAppState(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('datePicker', () => {
  const { Picker, isInline } = createDatePicker();

  function renderPicker(props) {
    render(<Picker date="2027-04-02" theme={THEMES.dark} {...props} />);
    return DateTimePicker.mock.lastCall[0];
  }

  test('is inline only on iOS', () => {
    expect(isInline).toBe(Platform.OS === 'ios');
  });

  test('reports the local date of a late evening', () => {
    const onChange = jest.fn();
    const { onValueChange } = renderPicker({ onChange });

    onValueChange({}, new Date(2027, 3, 9, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-04-09');
  });

  test('allows the whole of the first and the last day', () => {
    expect(renderPicker({ minimumDate: '2027-04-01', maximumDate: '2027-04-02' })).toMatchObject({
      minimumDate: new Date(2027, 3, 1, 0, 0),
      maximumDate: new Date(2027, 3, 2, 23, 59),
    });
  });
});
