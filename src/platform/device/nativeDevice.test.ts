import { turboModules } from '../../../__tests__/nativeModules';
import { createNativeDevice } from './nativeDevice';

test('reads the version and the locales in order of preference', () => {
  turboModules.RNLocalize.getLocales.mockReturnValueOnce([
    { languageTag: 'de-CH' },
    { languageTag: 'en-GB' },
  ]);
  expect(createNativeDevice()).toMatchObject({
    appVersion: '1.0.0',
    locales: ['de-CH', 'en-GB'],
  });
});
