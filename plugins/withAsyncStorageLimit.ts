import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const STORAGE_LIMIT_MB = 64;

/** Raises Android's default limit of 6 MB, which years of long notes would exceed. */
const withAsyncStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
