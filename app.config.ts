import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Owlturn',
  slug: 'owlturn',
  platforms: ['ios', 'web'],
  userInterfaceStyle: 'dark',
};

export default config;
