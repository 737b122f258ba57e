import { create } from 'zustand';

import type { AlertPermission, AlertScheduler } from '@/services';

import { recordPromptRefusal } from './hint-store';
import { ignoreRejection } from './ignore-rejection';

/** permission is undefined until it has been read. It is not stored: the system owns it. */
type PermissionState = { permission: AlertPermission | undefined };

export const usePermissionStore = create<PermissionState>()(() => ({ permission: undefined }));

export function useAlertPermission(): AlertPermission | undefined {
  return usePermissionStore((state) => state.permission);
}

async function storePermission(
  query: Promise<AlertPermission>,
): Promise<AlertPermission | undefined> {
  const permission = await ignoreRejection(query);
  const hasChanged = permission !== usePermissionStore.getState().permission;
  if (permission && hasChanged) usePermissionStore.setState({ permission });
  return permission;
}

export function refreshPermission(scheduler: AlertScheduler): Promise<AlertPermission | undefined> {
  return storePermission(scheduler.getPermission());
}

export async function requestPermission(
  scheduler: AlertScheduler,
): Promise<AlertPermission | undefined> {
  const permission = await storePermission(scheduler.requestPermission());
  if (permission !== undefined && permission !== 'granted') recordPromptRefusal();
  return permission;
}
