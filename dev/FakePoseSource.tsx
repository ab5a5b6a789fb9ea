import { useEffect, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PoseSourceError,
  type PosePreviewProps,
  type PoseSource,
  type PoseSourceErrorCode,
} from '../src/services';
import { CAMERA_POSITIONS, type CameraPosition, type PoseFrame } from '../src/types';
import { createEmitter, type Unsubscribe } from '../src/utils/emitter';

interface FakePoseSourceOptions {
  fps?: number;
  cameras?: readonly CameraPosition[];
  /** Draws the unmirrored camera image inside `Preview`. */
  CameraImage?: ComponentType<{ source: FakePoseSource }>;
}

/** Replays scripted frames while started. When the script ends, it stalls. */
export class FakePoseSource implements PoseSource {
  /** The started camera, or null. */
  camera: CameraPosition | null = null;
  /** `start` resolves, stays pending, or rejects with this error code. */
  startResult: 'started' | 'pending' | PoseSourceErrorCode = 'started';
  readonly frameIntervalMs: number;

  private readonly cameraChanges = createEmitter<void>();
  private readonly errors = createEmitter<PoseSourceError>();
  private readonly frames = createEmitter<PoseFrame>();
  private readonly options: FakePoseSourceOptions;
  private script: Iterator<PoseFrame> = [].values();
  private intervalId?: ReturnType<typeof setInterval>;

  constructor(options: FakePoseSourceOptions = {}) {
    this.options = options;
    this.frameIntervalMs = Math.round(1000 / (options.fps ?? 30));
  }

  readonly Preview = (props: PosePreviewProps): ReactElement => {
    const { CameraImage } = this.options;
    return (
      <FakePreview source={this} {...props}>
        {CameraImage && <CameraImage source={this} />}
      </FakePreview>
    );
  };

  /** Replaces the script. */
  playFrames(frames: Iterable<PoseFrame>): void {
    this.script = frames[Symbol.iterator]();
  }

  /** Emits `frame` immediately, with the current time as `t`. */
  emitFrame(frame: PoseFrame): void {
    this.frames.emit({ ...frame, t: performance.now() });
  }

  /** Simulates a failure of the running source. */
  emitError(code: PoseSourceErrorCode): void {
    this.stop();
    this.errors.emit(new PoseSourceError(code, 'simulated by emitError.'));
  }

  getAvailableCameras(): readonly CameraPosition[] {
    return this.options.cameras ?? CAMERA_POSITIONS;
  }

  async start(camera: CameraPosition): Promise<void> {
    this.stop();
    if (this.startResult === 'pending') {
      return new Promise(() => {});
    }
    if (this.startResult !== 'started') {
      throw new PoseSourceError(this.startResult, 'simulated by startResult.');
    }
    this.setCamera(camera);
    this.intervalId = setInterval(() => this.emitNextFrame(), this.frameIntervalMs);
  }

  stop(): void {
    clearInterval(this.intervalId);
    this.setCamera(null);
  }

  onFrame(listener: (frame: PoseFrame) => void): Unsubscribe {
    return this.frames.subscribe(listener);
  }

  onError(listener: (error: PoseSourceError) => void): Unsubscribe {
    return this.errors.subscribe(listener);
  }

  readonly onCameraChange = (listener: () => void): Unsubscribe =>
    this.cameraChanges.subscribe(listener);

  private setCamera(camera: CameraPosition | null): void {
    this.camera = camera;
    this.cameraChanges.emit();
  }

  private emitNextFrame(): void {
    const next = this.script.next();
    if (!next.done) {
      this.emitFrame(next.value);
    }
  }
}

interface FakePreviewProps extends PosePreviewProps {
  source: FakePoseSource;
  children?: ReactElement;
}

/** Mirrors the front camera, as a phone does. */
function FakePreview({
  source,
  onTransformChange,
  children,
}: FakePreviewProps): ReactElement | null {
  const camera = useSyncExternalStore(source.onCameraChange, () => source.camera);
  const isMirrored = camera === 'front';
  useEffect(
    () => onTransformChange({ isMirrored, rotationDegrees: 0 }),
    [isMirrored, onTransformChange],
  );
  return (
    camera && (
      <View
        testID={`${camera}-camera-preview`}
        style={[styles.preview, isMirrored && styles.mirrored]}
      >
        {children}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
