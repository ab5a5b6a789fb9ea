import type { Exercise } from '../../types';

/** The side of the square coordinate system of every shape. */
export const PICTOGRAM_SIZE = 120;

type Circle = readonly [x: number, y: number, radius: number];

interface PictogramShape {
  head: Circle;
  /** SVG path data of the torso and the limbs nearest to the viewer. */
  bodyPath: string;
  /** SVG path data of the limbs behind the body, in a side view. */
  backgroundPath?: string;
  /** SVG path data of the strokes that indicate the direction of movement. */
  motionPath: string;
  floor: { y: number; halfWidth: number };
}

/** Returns the outline of two circles and their common tangents. */
function createCapsulePath([x1, y1, r1]: Circle, [x2, y2, r2]: Circle): string {
  const direction = Math.atan2(y2 - y1, x2 - x1);
  const tangentOffset = Math.acos((r1 - r2) / Math.hypot(x2 - x1, y2 - y1));
  const formatTangentPoint = (x: number, y: number, radius: number, side: 1 | -1): string => {
    const angle = direction + side * tangentOffset;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)]
      .map(coordinate => coordinate.toFixed(2))
      .join(' ');
  };
  return [
    `M${formatTangentPoint(x1, y1, r1, 1)}`,
    `A${r1} ${r1} 0 ${Number(r1 > r2)} 1 ${formatTangentPoint(x1, y1, r1, -1)}`,
    `L${formatTangentPoint(x2, y2, r2, -1)}`,
    `A${r2} ${r2} 0 ${Number(r2 > r1)} 1 ${formatTangentPoint(x2, y2, r2, 1)}Z`,
  ].join('');
}

/** Returns one path for `limbs`, each a chain of circles that are joined by tapered capsules. */
function createLimbsPath(...limbs: Circle[][]): string {
  return limbs
    .flatMap(limb => limb.slice(1).map((circle, index) => createCapsulePath(limb[index], circle)))
    .join('');
}

// prettier-ignore
export const PICTOGRAM_SHAPES: Record<Exercise, PictogramShape> = {
  pushup: {
    head: [107, 41, 9],
    bodyPath: createLimbsPath(
      [[86, 52, 10.5], [68, 59, 8], [57, 62.5, 8.5], [33, 71.5, 5.8], [9, 79.5, 3.6], [10, 88, 2.8]],
      [[88, 53, 6.5], [85.5, 71, 4.8], [89, 87.5, 3.4], [97, 88.5, 2.4]],
    ),
    backgroundPath: createLimbsPath([[82, 56, 6], [72.5, 72, 4.5], [75.5, 87.5, 3.3], [81, 88.5, 2.4]]),
    motionPath: 'M54 35l6-6l6 6M54 43l6-6l6 6',
    floor: { y: 92, halfWidth: 57 },
  },
  squat: {
    head: [62, 19, 9.5],
    bodyPath: createLimbsPath(
      [[52, 42, 10.5], [41, 61, 8.5], [35, 74, 10], [67, 79, 7], [53, 106, 4.2], [66, 108, 3]],
      [[54, 40, 6.2], [77, 44, 4.6], [100, 42, 3.4]],
    ),
    backgroundPath: createLimbsPath(
      [[42, 72, 9], [79, 76, 6.5], [68, 106, 4], [80, 108, 3]],
      [[58, 38, 5.5], [79, 36, 4.2], [99, 31, 3.2]],
    ),
    motionPath: 'M13 42l6 6l6-6M13 50l6 6l6-6',
    floor: { y: 112, halfWidth: 34 },
  },
  jack: {
    head: [60, 22, 9],
    bodyPath: createLimbsPath(
      [[60, 45, 11], [60, 64, 8.5]],
      [[32, 7, 3.3], [37, 26, 4.4], [52, 40, 6], [68, 40, 6], [83, 26, 4.4], [88, 7, 3.3]],
      [[57, 67, 7.5], [45, 86, 5.4], [35, 103, 3.7], [29, 106, 2.8]],
      [[63, 67, 7.5], [75, 86, 5.4], [85, 103, 3.7], [91, 106, 2.8]],
    ),
    motionPath: 'M15 52Q9 32 20 15M24 48Q20 37 24 27M105 52Q111 32 100 15M96 48Q100 37 96 27',
    floor: { y: 115, halfWidth: 36 },
  },
};
