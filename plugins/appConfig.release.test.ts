import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8' },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function listAndroidPermissions(mergeRule: 'remove' | undefined): string[] {
  const elements: { $: Record<string, string> }[] = manifest['uses-permission'];
  return elements
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
    .sort();
}

it('refers only to images that exist', () => {
  const paths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];

  expect(new Set(paths).size).toBe(6);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

describe('iOS', () => {
  it('is named Daylark', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Daylark');
  });

  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('includes local data in device backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('has no push entitlement, nor any other', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('declares no protected resource or background mode', () => {
    const keys = Object.keys(ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
  });
});

describe('Android', () => {
  it('has the same identifier as iOS', () => {
    expect(config.android.package).toBe(config.ios.bundleIdentifier);
  });

  it('raises the storage limit to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it('requests only internet access and vibration in its own manifest', () => {
    expect(listAndroidPermissions(undefined)).toEqual(['INTERNET', 'VIBRATE']);
  });

  it('removes the unused permissions of the template and the libraries', () => {
    expect(listAndroidPermissions('remove')).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
        'READ_APP_BADGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });
});
