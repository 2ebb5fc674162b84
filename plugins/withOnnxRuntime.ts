import {
  CodeGenerator,
  type ConfigPlugin,
  withPodfileProperties,
  withProjectBuildGradle,
} from "expo/config-plugins";

/** Matches onnxruntime-react-native, which would otherwise link the newest native release. */
const RUNTIME_VERSION = "1.24.3";

const GRADLE_CONFIGURATION = `project(":onnxruntime-react-native") { library ->
  // Its build script uses VersionNumber, which Gradle 9 removed from the public API.
  library.ext.VersionNumber = org.gradle.util.internal.VersionNumber
  library.configurations.configureEach {
    resolutionStrategy.force("com.microsoft.onnxruntime:onnxruntime-android:${RUNTIME_VERSION}")
  }
  // Google Play requires native libraries that support 16 KB memory pages.
  library.plugins.withId("com.android.library") {
    def cmake = library.android.defaultConfig.externalNativeBuild.cmake
    cmake.arguments.add("-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON")
  }
}`;

const withGradleConfiguration: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = CodeGenerator.mergeContents({
      src: gradleConfig.modResults.contents,
      newSrc: GRADLE_CONFIGURATION,
      tag: "onnx-runtime",
      comment: "//",
      // The root plugins start to evaluate the subprojects, so this must come before them.
      anchor: /apply plugin: "expo-root-project"/,
      offset: 0,
    }).contents;
    return gradleConfig;
  });

const withPinnedPod: ConfigPlugin = (config) =>
  withPodfileProperties(config, (podConfig) => {
    const pods = [{ name: "onnxruntime-c", version: RUNTIME_VERSION }];
    podConfig.modResults["apple.extraPods"] = JSON.stringify(pods);
    return podConfig;
  });

const withOnnxRuntime: ConfigPlugin = (config) => withPinnedPod(withGradleConfiguration(config));

export default withOnnxRuntime;
