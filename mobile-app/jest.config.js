const createProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  moduleNameMapper: {
    // Under the `react-native` export condition the icons are ES modules, which Jest cannot load.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // React would stop rendering for good if a microtask were discarded with the fake timers.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

export default {
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.{js,jsx}']),
    // Tests that render nothing and call no native module are the same on both platforms.
    createProject('android', ['<rootDir>/src/**/*.test.jsx', '<rootDir>/src/device/*.test.js']),
  ],
  // A file's first test also pays for transforming the modules that React Native loads lazily.
  testTimeout: 120_000,
};
