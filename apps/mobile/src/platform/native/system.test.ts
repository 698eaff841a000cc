import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState, type AppStateStatus } from 'react-native';
import {
  createNativeConnectivity,
  getApiUrl,
  nativeDevice,
  nativeHaptics,
  nativeLifecycle,
  nativeLinks,
} from './system';

const mockExtra: { apiUrl?: string } = {};

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    get extra() {
      return mockExtra;
    },
  },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'it', regionCode: 'CH' }],
  getCalendars: () => [{ timeZone: null }],
}));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
}));

function emitAppStates(...states: AppStateStatus[]) {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  states.forEach((state) => listener?.(state));
}

function emitNetworkState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

beforeEach(() => jest.clearAllMocks());

describe('getApiUrl', () => {
  it('drops a trailing slash', () => {
    mockExtra.apiUrl = 'https://api.example.com/';

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it('names API_URL when the build has none', () => {
    delete mockExtra.apiUrl;

    expect(getApiUrl).toThrow('API_URL');
  });
});

describe('nativeLifecycle', () => {
  it('reports nothing for the inactive state under a system prompt', () => {
    const listener = jest.fn();
    nativeLifecycle.subscribe(listener);

    emitAppStates('inactive', 'active');

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the background and the return once each', () => {
    const listener = jest.fn();
    nativeLifecycle.subscribe(listener);

    emitAppStates('inactive', 'background', 'inactive', 'active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('createNativeConnectivity', () => {
  it('counts an unknown state as online', () => {
    const connectivity = createNativeConnectivity();

    emitNetworkState(null);

    expect(connectivity.isOnline()).toBe(true);
  });

  it('reports changes only', () => {
    const listener = jest.fn();
    createNativeConnectivity().subscribe(listener);

    [true, false, false, true].forEach(emitNetworkState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('turns off the reachability requests', () => {
    createNativeConnectivity();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it('refreshes the state on return to the foreground', () => {
    createNativeConnectivity();

    emitAppStates('background', 'active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('nativeDevice', () => {
  it('reads the language and region of the first locale', () => {
    expect([nativeDevice.getLanguageCode(), nativeDevice.getRegionCode()]).toEqual(['it', 'CH']);
  });

  it('falls back to UTC without a time zone', () => {
    expect(nativeDevice.getTimeZone()).toBe('UTC');
  });
});

describe('nativeLinks', () => {
  it('rejects when no app opens the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

    await expect(nativeLinks.openUrl('geo:46.5,12.9')).rejects.toThrow('No Activity found');
  });
});

describe('nativeHaptics', () => {
  it.each(['success', 'warning'] as const)('plays the %s notification', (kind) => {
    jest.mocked(ExpoHaptics.notificationAsync).mockResolvedValue();

    nativeHaptics.play(kind);

    expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith(kind);
  });
});
