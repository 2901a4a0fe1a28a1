// The adapters' own logic, with each native library mocked.

import Geolocation from '@react-native-community/geolocation';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as Sentry from '@sentry/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { getBrand, getModel, isEmulatorSync } from 'react-native-device-info';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { readBuildSettings } from '../buildSettings';
import { createCapabilities } from '../capabilities';
import { createConnectivity } from '../connectivity';
import { createCrashReporter } from '../crashReporter';
import { device } from '../device';
import { createGoogleSignIn } from '../googleSignIn';
import { createLocationProvider } from '../location';
import { secureStore } from '../secureStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({
  getBrand: jest.fn(),
  getModel: jest.fn(),
  isEmulatorSync: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-localize', () => ({}));
jest.mock('uuid', () => ({}));
jest.mock('../AndroidDateTimePicker', () => ({}));
jest.mock('../IosDateTimePicker', () => ({}));
jest.mock('../SlipViewer', () => ({}));
jest.mock('../StopMap', () => ({ StopMap: () => null }));

const API_URL = 'https://api.example.com';

function setPlatform(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('a debug build without settings', () => {
  it.each([
    ['android', true, 'http://10.0.2.2:3000'],
    ['android', false, 'http://localhost:3000'],
    ['ios', true, 'http://localhost:3000'],
  ] as const)('on %s, emulator %s, calls %s', (platform, isEmulator, url) => {
    setPlatform(platform);
    jest.mocked(isEmulatorSync).mockReturnValue(isEmulator);
    expect(readBuildSettings().apiUrl).toBe(url);
  });
});

describe('the map capability', () => {
  it.each([
    ['android', undefined, false],
    ['android', 'maps-key', true],
    ['ios', undefined, true],
  ] as const)('on %s with key %s exists: %s', (platform, key, expected) => {
    setPlatform(platform);
    const { StopMap } = createCapabilities(
      { apiUrl: API_URL, googleMapsApiKey: key },
      { push: null }
    );
    expect(StopMap !== null).toBe(expected);
  });
});

describe('secureStore', () => {
  it('stores the token for this device only', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue({} as never);
    await secureStore.writeToken('token');
    expect(setGenericPassword).toHaveBeenCalledWith(
      'session',
      'token',
      expect.objectContaining({ accessible: 'this-device-only' })
    );
  });

  it('rejects when the keychain refuses a write', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);
    await expect(secureStore.writeToken('token')).rejects.toThrow('Keychain');
  });

  it('reads null from an empty keychain', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);
    expect(await secureStore.readToken()).toBeNull();
  });
});

describe('connectivity', () => {
  /** Each state is `[isConnected, isInternetReachable]`. */
  function collectReports(...states: [boolean | null, boolean | null][]) {
    const reports: boolean[] = [];
    createConnectivity(API_URL).subscribe(report => reports.push(report));
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    for (const [isConnected, isInternetReachable] of states) {
      emitState({ isConnected, isInternetReachable } as NetInfoState);
    }
    return reports;
  }

  it("probes the API's health route", () => {
    createConnectivity(API_URL);
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: `${API_URL}/health` })
    );
  });

  it('reports losing and regaining the network', () => {
    const reports = collectReports([true, true], [false, false], [true, null]);
    expect(reports).toEqual([true, false, true]);
  });

  it('counts an unknown state as connected', () => {
    expect(collectReports([null, null])).toEqual([true]);
  });

  it('stays connected when the probe fails', () => {
    expect(collectReports([true, false])).toEqual([true]);
  });
});

describe('location', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])('Android: fine %s and coarse %s is %s', async (fine, coarse, expected) => {
    setPlatform('android');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    } as never);
    expect(await createLocationProvider().requestPermission()).toBe(expected);
  });

  it.each([
    { failure: 'a refused prompt', code: 1, expected: 'denied' },
    { failure: 'an unavailable position', code: 2, expected: 'granted' },
  ])('iOS: $failure is $expected', async ({ code, expected }) => {
    setPlatform('ios');
    jest
      .mocked(Geolocation.getCurrentPosition)
      .mockImplementation((_onPosition, onError) =>
        onError!({ code, PERMISSION_DENIED: 1 } as never)
      );
    expect(await createLocationProvider().requestPermission()).toBe(expected);
  });

  it('iOS: a permission request leaves a running watch alone', async () => {
    setPlatform('ios');
    const location = createLocationProvider();
    location.watchPosition(jest.fn(), jest.fn());
    expect(await location.requestPermission()).toBe('granted');
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('clears the native watch on unsubscribe', () => {
    jest.mocked(Geolocation.watchPosition).mockReturnValue(1000);
    const location = createLocationProvider();
    const unsubscribe = location.watchPosition(jest.fn(), jest.fn());
    unsubscribe();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});

describe('Google sign-in', () => {
  function requestIdToken(response: object) {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue(response as never);
    return createGoogleSignIn({
      apiUrl: API_URL,
      googleWebClientId: 'web',
      googleIosClientId: 'ios',
    })!.requestIdToken();
  }

  it.each([
    ['android', undefined, undefined, false],
    ['android', 'web', undefined, true],
    ['ios', 'web', undefined, false],
    ['ios', 'web', 'ios', true],
  ] as const)(
    'on %s with client ids %s and %s exists: %s',
    (platform, googleWebClientId, googleIosClientId, expected) => {
      setPlatform(platform);
      const googleSignIn = createGoogleSignIn({
        apiUrl: API_URL,
        googleWebClientId,
        googleIosClientId,
      });
      expect(googleSignIn !== null).toBe(expected);
    }
  );

  it('resolves to the ID token', async () => {
    const response = { type: 'success', data: { idToken: 'id-token' } };
    expect(await requestIdToken(response)).toBe('id-token');
  });

  it('retains no Google session', async () => {
    await requestIdToken({ type: 'success', data: { idToken: 'id-token' } });
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it('resolves to null when the chooser is dismissed', async () => {
    expect(await requestIdToken({ type: 'cancelled', data: null })).toBeNull();
  });

  it('names the setting when Google returns no ID token', async () => {
    await expect(
      requestIdToken({ type: 'success', data: { idToken: null } })
    ).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});

describe('crash reports', () => {
  const DSN = 'https://key@sentry.example.com/1';

  function scrubEvent(event: Omit<Sentry.ErrorEvent, 'type'>) {
    createCrashReporter(DSN);
    const [options] = jest.mocked(Sentry.init).mock.lastCall!;
    return options.beforeSend!({ type: undefined, ...event }, {});
  }

  it('never calls Sentry without a DSN', () => {
    createCrashReporter(undefined).captureError(new Error('Render failed'));
    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  it('sends a captured error with a DSN', () => {
    const error = new Error('Render failed');
    createCrashReporter(DSN).captureError(error);
    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });

  it('drops the user, request, extras and breadcrumbs', () => {
    const event = scrubEvent({
      release: '1.0.0',
      user: { id: 'installation-id' },
      request: { headers: { Authorization: 'Bearer token' } },
      extra: { phone: '+5511987654321' },
      breadcrumbs: [{ message: 'Touched Rua Vergueiro' }],
    });
    expect(event).toEqual({ release: '1.0.0' });
  });

  it.each([
    ['No user ana.s+bus@example.com.br here', 'No user [email] here'],
    ['Invalid eyJhbGci.eyJzdWIi.c2ln-_x', 'Invalid [token]'],
    ['DownloadFailed:https://bank.example/s?cpf=1', 'DownloadFailed:[url]'],
  ])('redacts the exception message "%s"', (value, expected) => {
    const event = scrubEvent({
      exception: { values: [{ type: 'Error', value }] },
    });
    expect(event).toEqual({
      exception: { values: [{ type: 'Error', value: expected }] },
    });
  });
});

describe('the device name', () => {
  it.each([
    ['ios', 'Apple', 'iPhone 15', 'iPhone 15'],
    ['android', 'samsung', 'SM-A546E', 'Samsung SM-A546E'],
    ['android', 'Nokia', 'Nokia G21', 'Nokia G21'],
  ] as const)('on %s for %s %s is "%s"', (platform, brand, model, expected) => {
    setPlatform(platform);
    jest.mocked(getBrand).mockReturnValue(brand);
    jest.mocked(getModel).mockReturnValue(model);
    expect(device.getName()).toBe(expected);
  });
});
