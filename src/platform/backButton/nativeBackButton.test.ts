import { BackHandler } from 'react-native';
import { emitNativeEvent } from '../../../__tests__/nativeModules';
import { nativeBackButton } from './nativeBackButton';

// Jest resolves React Native's iOS files, whose BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();

test('calls the handler instead of leaving the app', () => {
  const onPress = jest.fn();
  const unsubscribe = nativeBackButton.addPressHandler(onPress);

  emitNativeEvent('hardwareBackPress');
  unsubscribe();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(exitApp).not.toHaveBeenCalled();
});

test('restores the default action when the handler is removed', () => {
  const unsubscribe = nativeBackButton.addPressHandler(jest.fn());
  unsubscribe();

  emitNativeEvent('hardwareBackPress');

  expect(exitApp).toHaveBeenCalled();
});
