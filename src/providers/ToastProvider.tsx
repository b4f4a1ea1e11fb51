import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/Toast';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

interface ToastApi {
  /** Replaces the visible toast. */
  showToast: (content: ToastContent) => void;
  hideToast: () => void;
  setOffset: (offset: number) => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [offset, setOffset] = useState(0);
  const api = useMemo(
    () => ({ showToast: setToast, hideToast: () => setToast(null), setOffset }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(api.hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, api]);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast {...toast} offset={offset} onClose={api.hideToast} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = use(ToastContext);
  if (!api) throw new Error('useToast requires a ToastProvider ancestor');
  return api;
}

/** Keeps toasts `offset` points above the bottom inset while the calling screen is focused. */
export function useToastOffset(offset: number): void {
  const { setOffset } = useToast();
  useFocusEffect(
    useCallback(() => {
      setOffset(offset);
      return () => setOffset(0);
    }, [offset, setOffset]),
  );
}
