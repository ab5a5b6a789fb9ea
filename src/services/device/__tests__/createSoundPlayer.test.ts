/** Loads the real react-native-sound over a mock of its native module. */
function loadSoundPlayer(platform, loadError = null) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/Fullrep.app' }),
    setCategory: jest.fn(),
    prepare: jest.fn((_fileName, _key, _options, callback) => callback(loadError)),
    play: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.RNSound = nativeModule;
  return { nativeModule, player: require('../createSoundPlayer').createSoundPlayer() };
}

it.each([
  { platform: 'ios', expectedResource: '/Fullrep.app/counted.wav' },
  { platform: 'android', expectedResource: 'counted' },
])('plays the resource $expectedResource on $platform', ({ platform, expectedResource }) => {
  const { nativeModule, player } = loadSoundPlayer(platform);

  player.playSound('counted');

  const [playedKey] = nativeModule.play.mock.lastCall;
  const [resource] = nativeModule.prepare.mock.calls.find(([, key]) => key === playedKey);
  expect(resource).toBe(expectedResource);
});

it.each([
  { platform: 'ios', expectedArguments: ['Ambient', false] },
  { platform: 'android', expectedArguments: ['Playback', true] },
])('selects a category that mixes with music on $platform', ({ platform, expectedArguments }) => {
  const { nativeModule } = loadSoundPlayer(platform);

  expect(nativeModule.setCategory).toHaveBeenCalledWith(...expectedArguments);
});

it('sets the category before it loads a sound', () => {
  const { setCategory, prepare } = loadSoundPlayer('android').nativeModule;

  expect(setCategory.mock.invocationCallOrder[0]).toBeLessThan(prepare.mock.invocationCallOrder[0]);
});

it('ignores a sound that failed to load', () => {
  const { nativeModule, player } = loadSoundPlayer('android', { message: 'resource not found' });

  player.playSound('counted');

  expect(nativeModule.play).not.toHaveBeenCalled();
});
