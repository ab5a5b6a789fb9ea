import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';

import { createCameraPermission } from '../createCameraPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

async function createBlockedAndroidPermission() {
  jest.replaceProperty(Platform, 'OS', 'android');
  check.mockResolvedValue('denied');
  request.mockResolvedValue('blocked');
  const permission = createCameraPermission();
  await permission.requestAccess();
  return permission;
}

it.each([
  { platform: 'ios', expected: 'ios.permission.CAMERA' },
  { platform: 'android', expected: 'android.permission.CAMERA' },
])('checks $expected on $platform', async ({ platform, expected }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createCameraPermission().getStatus();

  expect(check).toHaveBeenLastCalledWith(expected);
});

it.each([
  { result: 'granted', expected: 'granted' },
  { result: 'denied', expected: 'undetermined' },
  { result: 'blocked', expected: 'denied' },
  { result: 'unavailable', expected: 'denied' },
])('maps the check result $result to $expected', async ({ result, expected }) => {
  check.mockResolvedValue(result);

  expect(await createCameraPermission().getStatus()).toBe(expected);
});

it.each([
  { result: 'granted', expected: 'granted' },
  { result: 'denied', expected: 'denied' },
  { result: 'blocked', expected: 'denied' },
])('maps the request result $result to $expected', async ({ result, expected }) => {
  request.mockResolvedValue(result);

  expect(await createCameraPermission().requestAccess()).toBe(expected);
});

describe('after a blocked request on Android', () => {
  it('stays denied although check reports a requestable permission', async () => {
    const permission = await createBlockedAndroidPermission();

    expect(await permission.getStatus()).toBe('denied');
  });

  it('reports a later grant', async () => {
    const permission = await createBlockedAndroidPermission();

    check.mockResolvedValue('granted');

    expect(await permission.getStatus()).toBe('granted');
  });

  it('can be requested again after a visit to the system settings', async () => {
    const permission = await createBlockedAndroidPermission();

    await permission.openSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
    expect(await permission.getStatus()).toBe('undetermined');
  });
});
