import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises the 6 MB limit of AsyncStorage's database on Android. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    ),
  }));

export default withAsyncStorageSize;
