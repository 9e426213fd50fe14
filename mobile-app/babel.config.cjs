module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports so that only the Paper components in use are loaded.
  plugins: ['react-native-paper/babel'],
};
