import { create, type AxiosInstance } from 'axios';

import type { Email, TestServer } from '@/test/api/testServer';

interface Outbox {
  emails: Email[];
  pushes: { token: string; title: string; body: string }[];
}

/** The dev server's `/dev` routes. */
export class RealServer implements TestServer {
  readonly api: { baseUrl: string };
  private readonly http: AxiosInstance;

  constructor(baseUrl: string) {
    this.api = { baseUrl };
    this.http = create({ baseURL: `${baseUrl}/dev`, proxy: false });
  }

  async getOutbox(): Promise<Outbox> {
    return (await this.http.get<Outbox>('/outbox')).data;
  }

  async getEmails(): Promise<Email[]> {
    return (await this.getOutbox()).emails;
  }

  /** `null` restores the system clock. */
  async setTime(instant: string | null): Promise<void> {
    await this.http.put('/clock', { now: instant });
  }

  async runJobs(): Promise<void> {
    await this.http.post('/jobs');
  }
}
