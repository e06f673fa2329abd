module.exports = {
  dependencies: {
    // ui-lib's Dialog, Drawer and Switch use no native code. Linking this breaks
    // the Android build (wix/react-native-ui-lib#3950) and adds keyboard listeners.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
