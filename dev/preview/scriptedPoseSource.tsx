import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useWindowClass } from '../../src/components/useWindowClass';
import type { PoseFrame, StackScreenProps } from '../../src/types';
import { FakePoseSource } from '../FakePoseSource';
import { FigureImage, type RoomName } from './FigureImage';
import type { Scene } from './scenarios';

/** Returns a source that repeats `createScript`'s frames for the open exercise and orientation. */
export function createScriptedPoseSource(
  createScript: (scene: Scene) => PoseFrame[],
  room: RoomName,
): FakePoseSource {
  // Outside the generator, so that a rotation continues the script.
  let frameIndex = 0;

  function* repeatFrames(frames: readonly PoseFrame[]): Generator<PoseFrame> {
    while (frames.length > 0) {
      yield frames[frameIndex++ % frames.length];
    }
  }

  function CameraImage({ source }: { source: FakePoseSource }): ReactElement {
    const { exercise } = useRoute<StackScreenProps<'CameraSession'>['route']>().params;
    const aspectRatio = useWindowClass().isLandscape ? 4 / 3 : 3 / 4;
    useEffect(() => {
      frameIndex = 0;
    }, []);
    useEffect(
      () => source.playFrames(repeatFrames(createScript({ exercise, aspectRatio }))),
      [aspectRatio, exercise, source],
    );
    return <FigureImage source={source} room={room} />;
  }

  return new FakePoseSource({ CameraImage });
}
