import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

export function keepSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplash(): void {
  SplashScreen.hide();
}
