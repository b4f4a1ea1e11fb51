import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/**
 * With SOURCEMAP_FILE set, Hermes writes its debug tables to that file instead of the bytecode, as
 * it does on Android by default. The path is relative to the project's root.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const releaseConfiguration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { buildConfiguration: 'Release' },
    ) as { buildSettings: Record<string, string> };
    releaseConfiguration.buildSettings.SOURCEMAP_FILE = '"ios/main.jsbundle.map"';
    return modConfig;
  });

export default withIosSourceMap;
