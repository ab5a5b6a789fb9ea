import type { Joint, PoseFrame } from '../../src/types';
import { type BodyPoint, PAIRED_JOINTS, type Posture, toRadians } from './body';

const CONFIDENCE = 0.98;

/** The part of the scene that must fit in the image, in meters. */
export interface Viewport {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

export interface Camera {
  viewport: Viewport;
  aspectRatio: number;
  /** 0 faces the camera; 90 faces the right edge of the image. */
  yawDegrees: number;
  hasWorld: boolean;
}

/** Projects `posture` orthographically to the joints of a `PoseFrame`. */
export function projectPosture(posture: Posture, camera: Camera): PoseFrame['joints'] {
  const { viewport, aspectRatio, yawDegrees, hasWorld } = camera;
  const imageHeight = Math.max(viewport.height, viewport.width / aspectRatio);
  const sine = Math.sin(toRadians(yawDegrees));
  const cosine = Math.cos(toRadians(yawDegrees));

  function projectPoint(point: BodyPoint, sideSign: number): Joint {
    const leftward = point.lateral * sideSign;
    const imageX = (point.x - viewport.centerX) * sine + leftward * cosine;
    const forward = point.x - posture.Hip.x;
    const world = {
      x: forward * sine + leftward * cosine,
      y: posture.Hip.y - point.y,
      z: leftward * sine - forward * cosine,
    };
    return {
      x: 0.5 + imageX / (imageHeight * aspectRatio),
      y: 0.5 - (point.y - viewport.centerY) / imageHeight,
      c: CONFIDENCE,
      ...(hasWorld && { world }),
    };
  }

  const joints: PoseFrame['joints'] = { nose: projectPoint(posture.nose, 0) };
  for (const name of PAIRED_JOINTS) {
    joints[`left${name}`] = projectPoint(posture[name], 1);
    joints[`right${name}`] = projectPoint(posture[name], -1);
  }
  return joints;
}
