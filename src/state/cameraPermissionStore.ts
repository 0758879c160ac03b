import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/services/deviceServices';
import type { CameraPermission } from '@/services/poseCamera';

interface CameraPermissionState {
  permission: CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  refreshPermission(): void;
}

export function createCameraPermissionStore({
  camera,
  systemEvents,
}: Pick<DeviceServices, 'camera' | 'systemEvents'>) {
  const store = createStore<CameraPermissionState>()((set) => ({
    permission: camera.getPermission(),
    async requestPermission() {
      const permission = await camera.requestPermission();
      set({ permission });
      return permission;
    },
    refreshPermission: () => set({ permission: camera.getPermission() }),
  }));
  // The athlete may have changed the permission in the system settings.
  systemEvents.onForeground(store.getState().refreshPermission);
  return store;
}
