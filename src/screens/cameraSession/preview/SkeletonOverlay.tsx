import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { colors, formColors } from '../../../theme';
import type { FormStatus, PreviewTransform, Size } from '../../../types';
import { projectToPreview } from '../../../utils/previewProjection';
import { useSessionController } from '../state/SessionContext';
import { SkeletonLayer, type Skeleton } from './SkeletonLayer';
import { createSkeletonPaths, EMPTY_PATH } from './skeletonPaths';

const FORM_STATUSES: readonly FormStatus[] = ['neutral', 'insufficient', 'valid'];
const EMPTY_SKELETON: Skeleton = { bones: EMPTY_PATH, joints: EMPTY_PATH, formStatus: 'neutral' };
/** The long side of the image, in dp, at which the stroke widths below apply unscaled. */
const REFERENCE_IMAGE_SIZE = 520;

interface SkeletonOverlayProps extends Size {
  transform: PreviewTransform;
}

/** Draws each frame's joints over an image of `width` × `height`, without rendering. */
export function SkeletonOverlay({ width, height, transform }: SkeletonOverlayProps): ReactElement {
  const { onTransition } = useSessionController();
  const skeleton = useSharedValue(EMPTY_SKELETON);
  const scale = Math.max(width, height) / REFERENCE_IMAGE_SIZE;

  useEffect(() => {
    const imageBounds = { x: 0, y: 0, width, height };
    return onTransition(({ action, current }) => {
      if (action.type === 'frame') {
        const paths = createSkeletonPaths(action.frame, point =>
          projectToPreview(point, imageBounds, transform),
        );
        skeleton.value = { ...paths, formStatus: current.formStatus };
      }
    });
  }, [height, onTransition, skeleton, transform, width]);

  function renderColoredJoints(strokeWidth: number, strokeOpacity: number): ReactElement[] {
    return FORM_STATUSES.map(status => (
      <SkeletonLayer
        key={status}
        skeleton={skeleton}
        part="joints"
        formStatus={status}
        stroke={formColors[status]}
        strokeWidth={strokeWidth}
        strokeOpacity={strokeOpacity}
      />
    ));
  }

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      {renderColoredJoints(28 * scale, 0.28)}
      <SkeletonLayer
        skeleton={skeleton}
        part="bones"
        stroke={colors.page}
        strokeWidth={8 * scale}
      />
      <SkeletonLayer
        skeleton={skeleton}
        part="bones"
        stroke={colors.text}
        strokeWidth={4 * scale}
      />
      <SkeletonLayer
        skeleton={skeleton}
        part="joints"
        stroke={colors.page}
        strokeWidth={19 * scale}
      />
      {renderColoredJoints(15 * scale, 1)}
    </Svg>
  );
}
