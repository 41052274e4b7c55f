/** `undetermined` means that a request shows the system's dialog; after `denied`, only its settings can help. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
