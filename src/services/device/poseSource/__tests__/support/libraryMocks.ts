import { useState } from 'react';
import { getCameraDevice } from 'react-native-vision-camera/src/devices/getCameraDevice';
import { getCameraFormat } from 'react-native-vision-camera/src/devices/getCameraFormat';

import { createFakeResizer } from '../../../../../../tools/checkPhone/frameProcessor/nativeStandIns';
import { isolateWorklet, markAsHostValue } from '../../../../../../tools/hermes/isolateWorklet';

export const visionCamera = {
  Camera: () => null,
  createFrameProcessor: worklet => ({ type: 'readonly', frameProcessor: isolateWorklet(worklet) }),
  getCameraDevice,
  getCameraFormat,
};

export const workletsCore = {
  useSharedValue: value => useState(() => markAsHostValue({ value }))[0],
  Worklets: {
    createRunOnJS: callback => markAsHostValue(message => Promise.resolve(message).then(callback)),
  },
};

export const resizePlugin = { createResizePlugin: createFakeResizer };
