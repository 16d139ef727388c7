import { configure } from '@react-native-community/netinfo';
import { createNetworkAdapter, getApiUrl } from './network';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.example:8081' } }));

test("uses Metro's host for the API in development", () => {
  expect(getApiUrl()).toBe('http://laptop.example:8080');
});

test('probes the API for reachability', () => {
  createNetworkAdapter('https://api.example.com');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/healthz' }),
  );
});
