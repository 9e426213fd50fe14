const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
  moduleNameMapper: {
    // Under the `react-native` export condition the icons are ES modules, which Jest cannot load.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  // A file's first test also pays for transforming the modules that React Native loads lazily.
  testTimeout: 120_000,
};
