import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../components/useLayoutSize';
import { useWindowClass } from '../../../components/useWindowClass';
import { useServices } from '../../../context';
import { radii } from '../../../theme';
import type { PreviewTransform } from '../../../types';
import { calculateImageBounds } from '../../../utils/previewProjection';
import { SkeletonOverlay } from './SkeletonOverlay';

const IDENTITY_TRANSFORM: PreviewTransform = { isMirrored: false, rotationDegrees: 0 };
/** Long side over short side, assumed until the first frame reports the actual ratio. */
const DEFAULT_SENSOR_RATIO = 4 / 3;

interface CameraPreviewProps {
  isRunning: boolean;
  children: ReactNode;
}

/** Displays the whole analyzed image, uncropped, with the skeleton and `children` on top. */
export function CameraPreview({ isRunning, children }: CameraPreviewProps): ReactElement {
  const { poseSource } = useServices();
  const { isLandscape } = useWindowClass();
  const [containerSize, handleLayout] = useLayoutSize();
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const [aspectRatio, setAspectRatio] = useState(
    isLandscape ? DEFAULT_SENSOR_RATIO : 1 / DEFAULT_SENSOR_RATIO,
  );

  useEffect(
    () => poseSource.onFrame(frame => setAspectRatio(frame.aspectRatio ?? 1)),
    [poseSource],
  );

  const { width, height } = calculateImageBounds(containerSize, aspectRatio, transform);
  return (
    <View style={[styles.container, isLandscape && styles.centered]} onLayout={handleLayout}>
      <View
        style={[{ width, height }, (isLandscape || width < containerSize.width) && styles.rounded]}
      >
        <poseSource.Preview onTransformChange={setTransform} />
        {isRunning && <SkeletonOverlay width={width} height={height} transform={transform} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  centered: { justifyContent: 'center' },
  rounded: { borderRadius: radii.sheet, overflow: 'hidden' },
});
