import { createStore } from 'zustand/vanilla';

interface DialogText {
  title: string;
  message: string;
}

interface Dialog<ActionId extends string> extends DialogText {
  actions: readonly { id: ActionId; label: string; isDestructive?: boolean }[];
  dismissLabel: string;
}

interface DialogState {
  dialog: Dialog<string> | null;
  /** Resolves to the chosen action's id, or to `null` when the dialog is dismissed or replaced. */
  showDialog<ActionId extends string>(dialog: Dialog<ActionId>): Promise<ActionId | null>;
  /** Asks before a destructive action. */
  showConfirmation(options: DialogText & { confirmLabel: string }): Promise<boolean>;
  showAlert(text: DialogText): void;
  closeDialog(actionId: string | null): void;
}

export type DialogStore = ReturnType<typeof createDialogStore>;

export function createDialogStore() {
  let onClose: ((actionId: string | null) => void) | undefined;

  return createStore<DialogState>()((set, get) => ({
    dialog: null,
    showDialog<ActionId extends string>(dialog: Dialog<ActionId>) {
      onClose?.(null);
      set({ dialog });
      return new Promise<ActionId | null>((resolve) => {
        onClose = (actionId) =>
          resolve(dialog.actions.find((action) => action.id === actionId)?.id ?? null);
      });
    },
    async showConfirmation({ confirmLabel, ...text }) {
      const actionId = await get().showDialog({
        ...text,
        actions: [{ id: 'confirm', label: confirmLabel, isDestructive: true }],
        dismissLabel: 'Cancel',
      });
      return actionId === 'confirm';
    },
    showAlert(text) {
      void get().showDialog({ ...text, actions: [], dismissLabel: 'OK' });
    },
    closeDialog(actionId) {
      set({ dialog: null });
      onClose?.(actionId);
    },
  }));
}
