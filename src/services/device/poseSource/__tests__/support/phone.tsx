import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Camera } from 'react-native-vision-camera';

import { createFakeModel } from '../../../../../../tools/checkPhone/frameProcessor/nativeStandIns';
import {
  createSceneImage,
  createSyntheticModels,
  SCALE_POINTS,
} from '../../../../../../tools/checkPhone/frameProcessor/syntheticScene';
import { createPoseSource } from '../../createPoseSource';
import { ANDROID_SENSOR_DEGREES, captureBuffer } from './cameraOptics';

jest.mock('../../../../../../assets/models/pose_detector.tflite', () => 'detector');
jest.mock('../../../../../../assets/models/pose_landmarks.tflite', () => 'landmarks');
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera', () => require('./libraryMocks').visionCamera);
jest.mock('react-native-worklets-core', () => require('./libraryMocks').workletsCore);
jest.mock('vision-camera-resize-plugin', () => require('./libraryMocks').resizePlugin);

const ORIENTATIONS = {
  0: 'portrait',
  90: 'landscape-right',
  180: 'portrait-upside-down',
  270: 'landscape-left',
};
const ANDROID_SENSOR_ORIENTATIONS = { 90: 'landscape-left', 270: 'landscape-right' };

const FORMATS = [
  { videoWidth: 1920, videoHeight: 1080, minFps: 1, maxFps: 60 },
  { videoWidth: 720, videoHeight: 480, minFps: 1, maxFps: 30 },
  { videoWidth: 640, videoHeight: 480, minFps: 1, maxFps: 60 },
  { videoWidth: 192, videoHeight: 144, minFps: 1, maxFps: 30 },
];

const DEFAULT_SCENE = createSceneImage({ width: 120, height: 160 }, { x: 0.5, y: 0.5 });

/** Mounts the phone's pose source on simulated hardware, and returns the controls of both. */
export function renderPhone({
  platform = 'android',
  positions = ['front', 'back'],
  formats = FORMATS,
  scalePoint = SCALE_POINTS.upright,
} = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const devices = positions.map(position => ({
    position,
    formats,
    physicalDevices: ['wide-angle-camera'],
    sensorOrientation:
      platform === 'ios'
        ? 'portrait'
        : ANDROID_SENSOR_ORIENTATIONS[ANDROID_SENSOR_DEGREES[position]],
  }));
  Camera.getAvailableCameraDevices = () => devices;

  const { detector, landmarks } = createSyntheticModels(scalePoint);
  const models = { detector: jest.fn(detector), landmarks: jest.fn(landmarks) };
  loadTensorflowModel.mockReset().mockImplementation(async name => createFakeModel(name, models));

  const source = createPoseSource();
  const frames = [];
  const errors = [];
  const transforms = [];
  source.onFrame(frame => frames.push(frame));
  source.onError(error => errors.push(error));
  render(<source.Preview onTransformChange={transform => transforms.push(transform)} />);

  const getCameraProps = () => screen.UNSAFE_queryByType(Camera)?.props;

  /** Resolves once the models have loaded. `status` becomes `resolved` or the error code. */
  async function start(camera = 'front') {
    const outcome = { status: 'pending' };
    await act(async () => {
      source.start(camera).then(
        () => (outcome.status = 'resolved'),
        error => (outcome.status = error.code),
      );
    });
    return outcome;
  }

  function rotate({ phoneDegrees, screenDegrees }) {
    act(() => {
      getCameraProps().onOutputOrientationChanged(ORIENTATIONS[phoneDegrees]);
      getCameraProps().onPreviewOrientationChanged(ORIENTATIONS[screenDegrees]);
    });
  }

  async function deliverFrame({
    scene = DEFAULT_SCENE,
    phoneDegrees = 0,
    timestampMs = 1000,
    cameraProps = getCameraProps(),
  } = {}) {
    const { device, frameProcessor } = cameraProps;
    const buffer = captureBuffer(scene, { platform, position: device.position, phoneDegrees });
    const timestamp = platform === 'android' ? timestampMs * 1e6 : timestampMs;
    await act(async () => frameProcessor.frameProcessor({ ...buffer, timestamp }));
  }

  async function reportCameraError(code, cameraProps = getCameraProps()) {
    await act(async () => cameraProps.onError({ code, message: 'Simulated failure.' }));
  }

  const stop = () => act(async () => source.stop());
  const advanceTime = elapsedMs => act(async () => jest.advanceTimersByTime(elapsedMs));

  return {
    source,
    models,
    frames,
    errors,
    transforms,
    getCameraProps,
    start,
    stop,
    advanceTime,
    rotate,
    deliverFrame,
    reportCameraError,
  };
}
