import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

export function watchOnline(listener: (isOnline: boolean) => void): void {
  // The reachability probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  if (Platform.OS !== 'web') return;
  // In Chromium, NetInfo observes only connection-type changes and misses these events.
  window.addEventListener('online', () => listener(true));
  window.addEventListener('offline', () => listener(false));
}
