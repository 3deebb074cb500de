import { useShowToast } from '@/contexts/ToastContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { playHaptic } from '@/lib/haptics';

/** Reports a failed write that has no form to show its error in. */
export const useShowErrorToast = (): ((title: string, error: unknown) => void) => {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return (title, error) => {
    playHaptic('error');
    showToast({ title, body: getErrorMessage(error), icon: 'alert-circle', tone: 'danger' });
  };
};
