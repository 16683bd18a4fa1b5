import '@shopify/flash-list/jestSetup.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { clearAccessToken } from '../data/accessToken.js';
import { setApiUrl } from '../data/apiClient.js';
import { setIsOffline } from '../data/connectivity.js';
import { queryClient } from '../data/queryClient.js';
import { mockApi } from './mockApi.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

// The first render of a file loads React Native's modules, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 20_000 });

// Garbage collection timers would keep the Jest process running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  setApiUrl('http://127.0.0.1');
  mockApi({});
  setIsOffline(false);
  queryClient.clear();
  await clearAccessToken();
  await AsyncStorage.clear();
});
