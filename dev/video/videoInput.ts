export type VideoInput = 'webcam' | Blob;

const WEBCAM_CONSTRAINTS = { video: { width: 640, facingMode: 'user' } };

async function openWebcam(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(WEBCAM_CONSTRAINTS);
  const releaseWebcam = (): void => stream.getTracks().forEach(track => track.stop());
  if (signal.aborted) {
    releaseWebcam();
    signal.throwIfAborted();
  }
  signal.addEventListener('abort', releaseWebcam);
  video.srcObject = stream;
  await video.play();
}

function openFile(video: HTMLVideoElement, file: Blob, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => resolve();
    video.onerror = () => reject(new Error(`Cannot decode the file: ${video.error?.message}`));
    video.src = URL.createObjectURL(file);
    signal.addEventListener('abort', () => {
      video.pause();
      URL.revokeObjectURL(video.src);
      reject(signal.reason);
    });
  });
}

/** Shows `input` in `video` until `signal` aborts. A file stays paused on its first frame. */
export function openVideoInput(
  video: HTMLVideoElement,
  input: VideoInput,
  signal: AbortSignal,
): Promise<void> {
  return input === 'webcam' ? openWebcam(video, signal) : openFile(video, input, signal);
}
