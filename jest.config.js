const nodeProject = {
  testEnvironment: '<rootDir>/__tests__/support/nodeEnvironment.js',
  transform: { '\\.ts$': '@swc/jest' },
  modulePathIgnorePatterns: ['<rootDir>/.dev/', '<rootDir>/functions/lib/'],
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/__tests__/support/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/support/setup.js',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@shopify/flash-list|@dr.pogodin|@sayem314|exifreader|standard-navigation|uuid))',
  ],
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
};

// The `emulator` project and the acceptance tests need the emulators, which `npm run test:emulator` starts.
// The acceptance tests belong to `native`, because Jest transforms React Native again for each project.
module.exports = {
  testTimeout: 120000,
  // The default leaves one core idle, which halves the speed on a 2-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,packages,functions,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
    },
    {
      ...reactNativeProject,
      displayName: 'native',
      testMatch: [
        '<rootDir>/{src,dev}/**/*.test.tsx',
        '<rootDir>/src/platform/**/*.test.ts',
        '<rootDir>/__tests__/{acceptance,release}/**/*.test.tsx',
      ],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: [
        '<rootDir>/__tests__/{rules,functions,integration}/**/*.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 's3',
      testMatch: ['<rootDir>/__tests__/objectStore/*.test.ts'],
    },
  ],
};
