import type { CameraPermission, PermissionStatus } from '../src/services';

export class FakeCameraPermission implements CameraPermission {
  status: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  hasOpenedSettings = false;

  constructor(status: PermissionStatus = 'granted') {
    this.status = status;
  }

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestAccess(): Promise<PermissionStatus> {
    this.status = this.promptResult;
    return this.status;
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
