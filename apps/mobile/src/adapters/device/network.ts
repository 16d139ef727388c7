import { addEventListener, configure } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import type { NetworkAdapter } from '../types';

const DEVELOPMENT_API_PORT = 8080;

/** Without a setting, the API is on the computer that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL is not set');
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

/** Online means that the API responds. NetInfo's default would probe a Google address. */
export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    apiUrl,
    subscribe: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
