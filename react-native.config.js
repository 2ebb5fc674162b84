module.exports = {
  dependencies: {
    // Without this entry Expo's autolinking leaves the Android package unregistered.
    "onnxruntime-react-native": { platforms: { android: { sourceDir: "android" } } },
  },
};
