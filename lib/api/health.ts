import type { ApiClient } from '@/lib/api/client';
import { isUnanswered } from '@/lib/api/errors';

const HEALTH_TIMEOUT_MS = 5000;

/** Resolves to true when Saff's server answers, even with an error. */
export const checkServerReachable = (client: ApiClient): Promise<boolean> =>
  client.get('/health', { timeout: HEALTH_TIMEOUT_MS }).then(
    () => true,
    (error) => !isUnanswered(error),
  );
