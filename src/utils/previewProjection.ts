import type { Point, PreviewTransform, Rectangle, Size } from '../types';

/**
 * Returns the bounds of the camera image inside a preview of `viewSize`.
 * `aspectRatio` is the `PoseFrame`'s width divided by its height.
 */
export function calculateImageBounds(
  viewSize: Size,
  aspectRatio: number,
  transform: PreviewTransform,
): Rectangle {
  const displayedAspectRatio =
    transform.rotationDegrees % 180 === 0 ? aspectRatio : 1 / aspectRatio;
  const width = Math.min(viewSize.width, viewSize.height * displayedAspectRatio);
  const height = width / displayedAspectRatio;
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}

function applyTransform(point: Point, { isMirrored, rotationDegrees }: PreviewTransform): Point {
  const x = isMirrored ? 1 - point.x : point.x;
  const { y } = point;
  switch (rotationDegrees) {
    case 0:
      return { x, y };
    case 90:
      return { x: 1 - y, y: x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: y, y: 1 - x };
  }
}

/** Converts `point` from `PoseFrame` coordinates (0–1) to preview coordinates (dp). */
export function projectToPreview(
  point: Point,
  imageBounds: Rectangle,
  transform: PreviewTransform,
): Point {
  const { x, y } = applyTransform(point, transform);
  return { x: imageBounds.x + x * imageBounds.width, y: imageBounds.y + y * imageBounds.height };
}
