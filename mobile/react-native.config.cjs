module.exports = {
  dependencies: {
    // iOS has a built-in QR decoder, so ML Kit is not linked there.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
