/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt and resolves with `granted` or `denied`. */
  requestAccess(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
