jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer creates no native views, and the bottom sheet needs its scroll view's handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', {
  value: component => (component ? 1 : null),
});
