module.exports = {
  dependencies: {
    // React Native's Gradle plugin qualifies only the first of a library's
    // packages and imports none, so the other two would not compile.
    'uilib-native': {
      platforms: {
        android: {
          packageImportPath:
            'import com.wix.reactnativeuilib.dynamicfont.DynamicFontPackage;',
          packageInstance: [
            'new DynamicFontPackage()',
            'new com.wix.reactnativeuilib.highlighterview.HighlighterViewPackage()',
            'new com.wix.reactnativeuilib.keyboardinput.KeyboardInputPackage(getApplication())',
          ].join(', '),
        },
      },
    },
  },
};
