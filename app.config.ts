import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kizami',
  slug: 'kizami',
  scheme: 'kizami',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
};

export default config;
