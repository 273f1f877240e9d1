import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

/** Opens the app's page in the phone's store. */
export function updateApp() {
  const { ios, android } = Constants.expoConfig;
  return Linking.openURL(Platform.OS === 'ios' ? ios.appStoreUrl : android.playStoreUrl);
}
