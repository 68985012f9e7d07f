import { changeAppState } from '../../../__tests__/nativeModules';
import { createNativeLifecycle } from './nativeLifecycle';

test.each([
  ['background', false],
  ['inactive', true],
])('maps the app state %s to isForeground %s', (status, isForeground) => {
  const lifecycle = createNativeLifecycle();
  changeAppState(status);
  expect(lifecycle.getState()).toEqual({ isForeground });
});
