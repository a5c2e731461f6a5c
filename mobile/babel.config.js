module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to module paths, so that unused components are not bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
