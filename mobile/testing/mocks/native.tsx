// Stand-ins for the modules that need a phone. A test may replace any of them with its own `jest.mock`.
import { device as mockDevice } from './device';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: {
    configure: () => undefined,
    addEventListener(listener: (state: { isConnected: boolean }) => void) {
      mockDevice.networkListeners.add(listener);
      listener({ isConnected: mockDevice.connected });
      return () => mockDevice.networkListeners.delete(listener);
    },
  },
}));

jest.mock('expo-sqlite/kv-store', () => ({
  __esModule: true,
  default: {
    getItemSync: (key: string) => mockDevice.storage.get(key) ?? null,
    setItemSync: (key: string, value: string) => mockDevice.storage.set(key, value),
    removeItemSync: (key: string) => mockDevice.storage.delete(key),
    getAllKeysSync: () => [...mockDevice.storage.keys()],
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => mockDevice.keychain.delete(key),
}));

jest.mock('expo-linking', () => ({
  getInitialURL: async () => mockDevice.launchUrl,
  addEventListener(_: string, listener: (event: { url: string }) => void) {
    mockDevice.linkListeners.add(listener);
    return { remove: () => mockDevice.linkListeners.delete(listener) };
  },
  createURL: (path: string) => `rentalsearch://${path}`,
  openURL: jest.fn(async () => true),
  canOpenURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock('expo-notifications', () => {
  const denied = async () => ({ granted: false, canAskAgain: false, status: 'denied' });
  const subscription = () => ({ remove: () => undefined });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    getPermissionsAsync: jest.fn(denied),
    requestPermissionsAsync: jest.fn(denied),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getLastNotificationResponse: jest.fn(() => null),
    getLastNotificationResponseAsync: jest.fn(async () => null),
    clearLastNotificationResponse: jest.fn(),
    useLastNotificationResponse: jest.fn(() => null),
    addNotificationResponseReceivedListener: jest.fn(subscription),
    addPushTokenListener: jest.fn(subscription),
  };
});

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component<any> {
    animateToRegion() {}
    fitToCoordinates() {}
    render() {
      return <View {...(this as any).props} />;
    }
  }
  const shapes = { Marker: View, Callout: View, Circle: View, Polygon: View, Polyline: View };
  return { __esModule: true, default: MapView, ...shapes };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('@expo/vector-icons/Feather', () => ({ __esModule: true, default: () => null }));

jest.mock('sonner-native', () => {
  const { toast, ShownToasts } = require('./toasts');
  return { toast, Toaster: ShownToasts };
});

jest.mock('@/services/api/serverUrl', () => ({ serverUrl: () => mockDevice.serverUrl }));
jest.mock('@/services/buildSettings', () => ({ buildSettings: () => mockDevice.build }));
