module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    ['react-native-unistyles/plugin', { root: '../src/ui/layout' }],
    ['inline-import', { extensions: ['.sql'] }],
  ],
};
