import type { Rectangle, Size } from '../types';
import type { BufferOrientation, CameraImage } from './types';

/** Converts `size` between the buffer's axes and the upright image's, in either direction. */
export function orientSize(size: Size, { rotationDegrees }: BufferOrientation): Size {
  'worklet';
  const { width, height } = size;
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the rectangle of the buffer that appears as `upright` in the upright image. */
export function mapRectangleToBuffer(upright: Rectangle, image: CameraImage): Rectangle {
  'worklet';
  const imageSize = orientSize(image, image);
  const flippedX = imageSize.width - upright.x - upright.width;
  const leftMargin = image.isMirrored ? flippedX : upright.x;
  const rightMargin = image.isMirrored ? upright.x : flippedX;
  const topMargin = upright.y;
  const bottomMargin = imageSize.height - upright.y - upright.height;
  const { width, height } = orientSize(upright, image);

  switch (image.rotationDegrees) {
    case 0:
      return { x: leftMargin, y: topMargin, width, height };
    case 90:
      return { x: topMargin, y: rightMargin, width, height };
    case 180:
      return { x: rightMargin, y: bottomMargin, width, height };
    case 270:
      return { x: bottomMargin, y: leftMargin, width, height };
  }
}
