module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the Paper components that the app does not import.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
