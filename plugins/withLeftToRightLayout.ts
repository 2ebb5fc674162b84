import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/**
 * In a right-to-left system language, Android mirrors views but not SVG drawings, which would put
 * notes on the wrong frets. iOS mirrors only an app that is translated into such a language.
 */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return manifestConfig;
  });

export default withLeftToRightLayout;
