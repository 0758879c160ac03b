import type { DialogStore } from '../dialogStore';

/** Dismissing the dialog keeps the data. */
export async function confirmKeepingLocalData(dialogStore: DialogStore): Promise<boolean> {
  const actionId = await dialogStore.getState().showDialog({
    title: 'Keep your earlier sessions?',
    message:
      'Your earlier account was deleted, but its sessions are still on this phone. They can join your new account.',
    actions: [{ id: 'erase', label: 'Erase them', isDestructive: true }],
    dismissLabel: 'Keep them',
  });
  return actionId !== 'erase';
}
