/**
 * A model of the camera hardware that shares no formula with the adapter. `scene` is the upright
 * view from the lens. `phoneDegrees` and `screenDegrees` are counterclockwise, facing the screen.
 */

export const ANDROID_SENSOR_DEGREES = { front: 270, back: 90 };

function remapPixels(image, width, height, getSourceIndex) {
  const source = new Uint32Array(image.data.buffer);
  const target = source.map((_, index) => {
    const x = index % width;
    return source[getSourceIndex(x, (index - x) / width)];
  });
  return { width, height, data: new Uint8Array(target.buffer) };
}

function mirrorImage(image) {
  const { width, height } = image;
  return remapPixels(image, width, height, (x, y) => y * width + (width - 1 - x));
}

function rotateClockwise(image, degrees) {
  if (degrees % 360 === 0) {
    return image;
  }
  const { width, height } = image;
  const rotated = remapPixels(image, height, width, (x, y) => (height - 1 - x) * width + y);
  return rotateClockwise(rotated, degrees - 90);
}

/** Returns `scene` as seen by a lens that is turned by `degrees`. The front lens faces backward. */
function viewThroughLens(scene, position, degrees) {
  return rotateClockwise(scene, position === 'front' ? -degrees : degrees);
}

/** Returns the image that is upright when the screen is at `screenDegrees`, mirrored for front. */
export function renderPreview(scene, { position, phoneDegrees, screenDegrees }) {
  const image = viewThroughLens(scene, position, phoneDegrees - screenDegrees);
  return position === 'front' ? mirrorImage(image) : image;
}

export function captureBuffer(scene, { platform, position, phoneDegrees }) {
  if (platform === 'ios') {
    // VisionCamera's video connection is landscapeRight for both cameras.
    return renderPreview(scene, { position, phoneDegrees, screenDegrees: 90 });
  }
  // SENSOR_ORIENTATION is the clockwise rotation from the buffer to the portrait image.
  const portraitImage = viewThroughLens(scene, position, phoneDegrees);
  return rotateClockwise(portraitImage, -ANDROID_SENSOR_DEGREES[position]);
}
