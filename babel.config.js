const isAppCode = (file) => file !== undefined && !file.includes('node_modules');

// The compiler is named here, not in the app config, so that Jest runs the components that a phone does.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: isAppCode, plugins: ['babel-plugin-react-compiler'] }],
};
