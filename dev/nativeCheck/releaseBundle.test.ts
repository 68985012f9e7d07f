import { SEED_ORGANISATIONS } from '../seed/organisations';
import { findForbiddenContent } from './releaseBundle';

test.each([
  'dev/fakes/FakeCamera.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports the bundled module %s', modulePath => {
  expect(findForbiddenContent('', ['index.js', modulePath])).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

test('reports a bundled test login', () => {
  const { email } = SEED_ORGANISATIONS[0].members.driver;
  expect(findForbiddenContent(`signIn("${email}")`, ['index.js'])).toEqual([
    expect.stringContaining(email),
  ]);
});

test("accepts a library's own dev directory", () => {
  expect(
    findForbiddenContent('', ['index.js', 'node_modules/library/dev/index.js']),
  ).toEqual([]);
});
