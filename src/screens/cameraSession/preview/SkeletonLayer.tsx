import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { FormStatus } from '../../../types';
import { EMPTY_PATH, type SkeletonPaths } from './skeletonPaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface Skeleton extends SkeletonPaths {
  formStatus: FormStatus;
}

interface SkeletonLayerProps extends Pick<PathProps, 'stroke' | 'strokeWidth' | 'strokeOpacity'> {
  skeleton: SharedValue<Skeleton>;
  part: keyof SkeletonPaths;
  /** When set, the layer is drawn only while the skeleton has this status. */
  formStatus?: FormStatus;
}

export function SkeletonLayer({
  skeleton,
  part,
  formStatus,
  ...strokeProps
}: SkeletonLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const isVisible = formStatus === undefined || formStatus === skeleton.value.formStatus;
    return { d: isVisible ? skeleton.value[part] : EMPTY_PATH };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinecap="round"
      {...strokeProps}
    />
  );
}
