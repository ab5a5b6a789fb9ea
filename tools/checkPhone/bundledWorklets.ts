import assert from 'node:assert/strict';

/** Reanimated's plugin names a worklet after its package or its file. */
const EXPECTED_ORIGINS = [
  'createPoseWorkletTs',
  'reactNativeGestureHandler',
  'reactNativeReanimated',
  'reactNativeVisionCamera',
  'visionCameraResizePlugin',
];

/** The name that worklets-core's plugin gives to every worklet. */
const WORKLETS_CORE_NAME = '_f';

function listFunctionsWithProperty(bundle: string, property: string): string[] {
  const assignments = bundle.matchAll(new RegExp(`^ *(\\S+)\\.${property} = `, 'gm'));
  return Array.from(assignments, ([, name]) => name);
}

/**
 * Both Babel plugins react to the 'worklet' directive. Both runtimes accept the output of
 * Reanimated's plugin, while worklets-core's plugin captures only the accessed properties of an
 * object, which detaches a Reanimated shared value. Returns the number of worklets in `bundle`.
 */
export function validateWorklets(bundle: string): number {
  const names = listFunctionsWithProperty(bundle, '__workletHash');

  assert(!/^ *['"]worklet['"];/m.test(bundle), "A 'worklet' directive was not compiled.");
  assert(!names.includes(WORKLETS_CORE_NAME), "worklets-core's plugin compiled a worklet.");
  for (const property of ['__closure', '__initData']) {
    const completeNames = listFunctionsWithProperty(bundle, property);
    names.forEach(name => assert(completeNames.includes(name), `${name} has no ${property}.`));
  }
  for (const origin of EXPECTED_ORIGINS) {
    const hasWorklet = names.some(name => name.includes(origin));
    assert(hasWorklet, `The bundle has no worklet from ${origin}.`);
  }
  return names.length;
}
