import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRuntimeError, type Orientation } from 'react-native-vision-camera';

import type { PosePreviewProps } from '../../PoseSource';
import { selectCaptureSettings } from './cameraDevices';
import { calculatePreviewTransform } from './cameraOrientation';
import type { CaptureSession } from './CaptureSession';
import { usePoseFrameProcessor } from './usePoseFrameProcessor';

/** CameraX reopens the camera after this Android error, which VisionCamera's types omit. */
const RECOVERABLE_ERROR_CODE: string = 'session/recoverable-error';

interface CaptureViewProps extends PosePreviewProps {
  session: CaptureSession;
}

/** Runs the camera of `session` while mounted. */
export function CaptureView({ session, onTransformChange }: CaptureViewProps): ReactElement {
  const { device } = session;
  const [phoneOrientation, setPhoneOrientation] = useState<Orientation>('portrait');
  const [screenOrientation, setScreenOrientation] = useState<Orientation>('portrait');
  const { format, fps } = useMemo(() => selectCaptureSettings(device), [device]);
  const frameProcessor = usePoseFrameProcessor(session, phoneOrientation);
  const reportTransform = useEffectEvent(onTransformChange);

  useEffect(() => {
    reportTransform(calculatePreviewTransform(device, phoneOrientation, screenOrientation));
  }, [device, phoneOrientation, screenOrientation]);

  function handleError({ code, message }: CameraRuntimeError): void {
    if (code !== RECOVERABLE_ERROR_CODE) {
      session.onFailure('CAMERA_UNAVAILABLE', `${code}: ${message}`);
    }
  }

  return (
    <Camera
      isActive
      device={device}
      format={format}
      fps={fps}
      pixelFormat="yuv"
      enableBufferCompression={false}
      frameProcessor={frameProcessor}
      resizeMode="contain"
      // A SurfaceView ignores its parent's clipping and lags behind screen transitions.
      androidPreviewViewType="texture-view"
      outputOrientation="device"
      onOutputOrientationChanged={setPhoneOrientation}
      onPreviewOrientationChanged={setScreenOrientation}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
