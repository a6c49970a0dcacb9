import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Campus',
  slug: 'campus',
  version: '0.1.0',
  scheme: 'campus',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }]],
};

export default config;
