import rootConfig from '../app.json';

const { name, slug, version, scheme, userInterfaceStyle, backgroundColor } = rootConfig.expo;

// Native settings are omitted: a development build is compiled from the root config.
export default {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
