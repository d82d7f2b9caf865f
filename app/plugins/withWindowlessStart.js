const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// In a debug build, the development launcher chooses what to run.
const START = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if self.window == nil {
        _ = factory.recreateRootView(withBundleURL: nil, moduleName: "windowless", initialProps: nil, launchOptions: nil)
      }
    }
#endif`;

/**
 * Expo starts JavaScript when iOS gives the app a window, and an app that is launched for a returning logger may get
 * none. A window that comes later joins the JavaScript that is already running.
 */
module.exports = (config) =>
  withAppDelegate(config, (changed) => {
    changed.modResults.contents = CodeGenerator.mergeContents({
      src: changed.modResults.contents,
      newSrc: START,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'windowless-start',
      comment: '//',
    }).contents;
    return changed;
  });
