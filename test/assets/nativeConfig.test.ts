import { execFileSync } from 'node:child_process';
import englishSystemTexts from '@/assets/texts/system.en.json';
import italianSystemTexts from '@/assets/texts/system.it.json';

const configJson = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
const { ios, android } = JSON.parse(configJson)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const isRemoved = (element) => element.$['tools:node'] === 'remove';
const getShortName = (element) => element.$['android:name'].split('.').at(-1);

describe('iOS', () => {
  test('asks only for the camera', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSCameraUsageDescription']);
  });

  test('explains the camera in both languages', () => {
    expect(englishSystemTexts.ios.NSCameraUsageDescription).toMatch(/QR code/);
    expect(italianSystemTexts.ios.NSCameraUsageDescription).toMatch(/codice QR/);
  });

  test('has no background modes', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('includes AsyncStorage in the system backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  test('declares the camera and only permissions that need no prompt', () => {
    const permissions = manifest['uses-permission'].filter((element) => !isRemoved(element));
    expect(permissions.map(getShortName).sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'AD_ID'])(
    'blocks libraries from adding %s',
    (permission) => {
      expect(manifest['uses-permission'].filter(isRemoved).map(getShortName)).toContain(permission);
    },
  );

  test('removes the telemetry components of the barcode library', () => {
    const components = [...application.service, ...application.receiver];
    expect(components.filter(isRemoved).map(getShortName)).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('declares no background service', () => {
    expect(application.service.filter((element) => !isRemoved(element))).toEqual([]);
  });

  test('allows the system backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });

  test('raises the AsyncStorage limit to 16 MB', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '16' }),
    );
  });
});
