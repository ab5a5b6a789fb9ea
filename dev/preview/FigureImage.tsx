import { useEffect, useRef, type ReactElement } from 'react';

import type { PoseSource } from '../../src/services';
import type { JointName, PoseFrame } from '../../src/types';

const CANVAS_HEIGHT = 1000;
const CANVAS_STYLE = { width: '100%', height: '100%' };
const HORIZON_Y = 0.62;

const ROOM_COLORS = {
  Dark: { wall: '#3C434A', floor: '#2D3136', figure: '#646C74' },
  Bright: { wall: '#FFFFFF', floor: '#EADFCD', figure: '#B9B4AE' },
};

/** As a fraction of the torso length. */
const HEAD_RADIUS = 0.23;

/** Each limb with its thickness, as a fraction of the torso length. A closed one is filled. */
const LIMBS: readonly (readonly [number, ...JointName[]])[] = [
  [0.24, 'leftShoulder', 'rightShoulder', 'rightHip', 'leftHip', 'leftShoulder'],
  [0.19, 'leftShoulder', 'leftElbow', 'leftWrist'],
  [0.19, 'rightShoulder', 'rightElbow', 'rightWrist'],
  [0.25, 'leftHip', 'leftKnee', 'leftAnkle'],
  [0.25, 'rightHip', 'rightKnee', 'rightAnkle'],
];

export type RoomName = keyof typeof ROOM_COLORS;

function drawFrame(
  canvas: HTMLCanvasElement,
  { joints, aspectRatio = 1 }: PoseFrame,
  room: RoomName,
): void {
  const width = CANVAS_HEIGHT * aspectRatio;
  Object.assign(canvas, { width, height: CANVAS_HEIGHT });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = ROOM_COLORS[room].wall;
  context.fillRect(0, 0, width, CANVAS_HEIGHT);
  context.fillStyle = ROOM_COLORS[room].floor;
  context.fillRect(0, HORIZON_Y * CANVAS_HEIGHT, width, CANVAS_HEIGHT);

  const { leftShoulder, leftHip, nose } = joints;
  if (!leftShoulder || !leftHip || !nose) {
    return;
  }
  const torsoLength = Math.hypot(
    (leftShoulder.x - leftHip.x) * width,
    (leftShoulder.y - leftHip.y) * CANVAS_HEIGHT,
  );
  Object.assign(context, {
    fillStyle: ROOM_COLORS[room].figure,
    strokeStyle: ROOM_COLORS[room].figure,
    lineCap: 'round',
    lineJoin: 'round',
  });
  for (const [thickness, ...names] of LIMBS) {
    context.lineWidth = thickness * torsoLength;
    context.beginPath();
    names
      .flatMap(name => joints[name] ?? [])
      .forEach(({ x, y }) => context.lineTo(x * width, y * CANVAS_HEIGHT));
    context.stroke();
    if (names[0] === names.at(-1)) {
      context.fill();
    }
  }
  context.beginPath();
  context.arc(nose.x * width, nose.y * CANVAS_HEIGHT, HEAD_RADIUS * torsoLength, 0, 2 * Math.PI);
  context.fill();
}

interface FigureImageProps {
  source: PoseSource;
  room: RoomName;
}

/** Draws the frames of `source` as a gray figure in a room, in place of a camera image. */
export function FigureImage({ source, room }: FigureImageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    let requestId = 0;
    return source.onFrame(frame => {
      cancelAnimationFrame(requestId);
      requestId = requestAnimationFrame(
        () => canvasRef.current && drawFrame(canvasRef.current, frame, room),
      );
    });
  }, [room, source]);
  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}
