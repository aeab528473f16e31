import { invariant } from 'es-toolkit/util/invariant';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactNode } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The deed itself, as a verb: "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  icon?: LucideIcon;
}

export type ToastKind = 'info' | 'success' | 'error';

interface OverlayCommands {
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, kind?: ToastKind) => void;
  /** Puts a host in front of the others, until the returned function is called. */
  addHost: (id: string) => () => void;
}

export const OverlayCommandsContext = createContext<OverlayCommands | null>(null);

export const OverlayContentContext = createContext<{
  frontHost?: string;
  dialog?: ReactNode;
  toast?: ReactNode;
}>({});

export function useOverlayCommands(): OverlayCommands {
  const commands = use(OverlayCommandsContext);
  invariant(commands, 'Dialogs, sheets and toasts need a UiProvider above them.');
  return commands;
}

/** The answer comes once the dialog has gone, so a picker or another dialog may follow at once. */
export const useConfirm = () => useOverlayCommands().confirm;

export const useToast = () => useOverlayCommands().toast;
