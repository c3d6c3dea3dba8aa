import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../src/register-app';

// Each module is loaded on demand, because the libraries of one throw on the other's platform.
registerApp(async () => {
  if (Platform.OS === 'web') return (await import('./preview-services')).createPreviewServices();
  return (await import('./phone-services')).createPhoneServices();
});
