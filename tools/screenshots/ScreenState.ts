import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { AppDriver } from '../preview/AppDriver';
import type { Device } from './devices';

export interface ScreenState {
  name: string;
  options?: Partial<PreviewOptions>;
  supportsLandscape?: boolean;
  /** Operates the app from launch until it shows this state. */
  reachState?: (app: AppDriver, device: Device) => Promise<void>;
}
