import { createContext, useEffect, useState, type ReactNode } from 'react';

import { Toast, type ToastProps } from '@/components/ui/Toast';
import { useRequiredContext } from '@/contexts/useRequiredContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

type ShowToast = (toast: ToastProps) => void;

const ToastContext = createContext<ShowToast | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export const ToastProvider = ({ children }: ToastProviderProps) => {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = toast.body ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Toast
          {...toast}
          onPress={() => {
            setToast(null);
            toast.onPress?.();
          }}
        />
      )}
    </ToastContext>
  );
};

export const useShowToast = (): ShowToast => useRequiredContext(ToastContext, 'ToastProvider');
