import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ErrorNoticeProps {
  error: Error | null;
}

/** Shows why a write failed, and nothing while `error` is null. */
export const ErrorNotice = ({ error }: ErrorNoticeProps) => {
  const getErrorMessage = useErrorMessage();

  return (
    error && <Notice isAlert tone="danger" icon="alert-circle" message={getErrorMessage(error)} />
  );
};
