import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useConfirm = create<{
  pending: (ConfirmOptions & { respond(confirmed: boolean): void }) | null;
}>(() => ({
  pending: null,
}));

/** Shows a confirmation dialog. Resolves to true if the user confirms. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  useConfirm.getState().pending?.respond(false);
  return new Promise((resolve) => {
    const respond = (confirmed: boolean) => {
      useConfirm.setState({ pending: null });
      resolve(confirmed);
    };
    useConfirm.setState({ pending: { ...options, respond } });
  });
}
