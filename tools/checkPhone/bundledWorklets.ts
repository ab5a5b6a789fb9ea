import assert from 'node:assert/strict';

/** Reanimated's plugin names a worklet after its package or its file. */
const NAME_PATTERNS = {
  'the frame processor': /^createPoseWorkletTs/,
  "the app's components": /^[A-Z]\w+Tsx\d+$/,
  'Gesture Handler': /^reactNativeGestureHandler/,
  Reanimated: /^reactNativeReanimated/,
  VisionCamera: /^reactNativeVisionCamera/,
  'the resize plugin': /^visionCameraResizePlugin/,
};

/** The name that worklets-core's plugin gives to every worklet. */
const WORKLETS_CORE_NAME = '_f';

/**
 * Both Babel plugins react to the 'worklet' directive. Both runtimes accept the output of
 * Reanimated's plugin, while worklets-core's plugin captures only the accessed properties of an
 * object, which detaches a Reanimated shared value. Returns the number of worklets in `bundle`.
 */
export function validateWorklets(bundle: string): number {
  const names = Array.from(bundle.matchAll(/ (\w+)\.__workletHash = \d/g), ([, name]) => name);

  assert(!/^ *['"]worklet['"];/m.test(bundle), "A 'worklet' directive was not compiled.");
  assert(!names.includes(WORKLETS_CORE_NAME), "worklets-core's plugin compiled a worklet.");
  for (const name of names) {
    for (const property of ['__closure', '__initData']) {
      assert(bundle.includes(`${name}.${property} = `), `${name} has no ${property}.`);
    }
  }
  for (const [origin, pattern] of Object.entries(NAME_PATTERNS)) {
    const hasWorklet = names.some(name => pattern.test(name));
    assert(hasWorklet, `The bundle has no worklet from ${origin}.`);
  }
  return names.length;
}
