import type { Services } from '@/types/services';

export const OPERATOR_EMAIL = 'operator@example.com';

export interface Email {
  to: string;
  subject: string;
  body: string;
}

/** What tests need beyond the API, from the in-memory server and from the real one. */
export interface TestServer {
  api: Services['api'];
  /** Oldest first. */
  getEmails(): Promise<Email[]>;
  /** Freezes the server's clock at an ISO instant. */
  setTime(instant: string): Promise<void>;
  runJobs(): Promise<void>;
}
