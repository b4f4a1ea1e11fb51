import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import { Dialog, type DialogButton, type DialogProps } from '../components/Dialog';

interface DialogText {
  title: string;
  message?: string;
}

interface ChoiceOptions<Value> extends DialogText {
  /** The first is the main action. */
  actions: readonly { value: Value; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". Null leaves the button out. */
  cancelLabel?: string | null;
}

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** One dialog is open at a time: a new one cancels the last, so a double tap acts once. */
interface DialogApi {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves with the value of the chosen action, and with null on cancel. */
  choose: <const Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  showMessage: (options: DialogText) => Promise<void>;
}

function createDialogApi(setDialog: (dialog: DialogProps | null) => void): DialogApi {
  let cancelOpenDialog: (() => void) | null = null;

  function choose<Value>({
    actions,
    cancelLabel = 'Cancel',
    ...text
  }: ChoiceOptions<Value>): Promise<Value | null> {
    cancelOpenDialog?.();
    return new Promise((resolve) => {
      function close(value: Value | null): void {
        cancelOpenDialog = null;
        setDialog(null);
        resolve(value);
      }
      const onCancel = (): void => close(null);
      const buttons = actions.map(({ value, label, isDestructive }, index): DialogButton => ({
        label,
        isDestructive,
        variant: index === 0 ? 'primary' : 'tinted',
        onPress: () => close(value),
      }));
      if (cancelLabel !== null)
        buttons.push({ label: cancelLabel, variant: 'outlined', onPress: onCancel });
      cancelOpenDialog = onCancel;
      setDialog({ ...text, buttons, onCancel });
    });
  }

  return {
    choose,
    async confirm({ confirmLabel, isDestructive, ...options }) {
      const actions = [{ value: true, label: confirmLabel, isDestructive }];
      return (await choose({ ...options, actions })) ?? false;
    },
    async showMessage(options) {
      await choose({ ...options, actions: [{ value: true, label: 'OK' }], cancelLabel: null });
    },
  };
}

const DialogContext = createContext<DialogApi | null>(null);
const IsDialogOpenContext = createContext(false);

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<DialogProps | null>(null);
  const [api] = useState(() => createDialogApi(setDialog));
  return (
    <DialogContext value={api}>
      <IsDialogOpenContext value={dialog !== null}>{children}</IsDialogOpenContext>
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}

export function useDialog(): DialogApi {
  const api = use(DialogContext);
  if (!api) throw new Error('useDialog requires a DialogProvider ancestor');
  return api;
}

export function useIsDialogOpen(): boolean {
  return use(IsDialogOpenContext);
}
