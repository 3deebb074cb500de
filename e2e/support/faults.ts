import type { Page } from '@playwright/test';

import type { ErrorBody } from '@/lib/api/schema';

const matchApiPath = (pathPattern: RegExp) => (url: URL) =>
  url.origin !== new URL(process.env.E2E_APP_URL!).origin && pathPattern.test(url.pathname);

/** Leaves the matching API requests unanswered, so that they time out. */
export const stallRequests = (page: Page, pathPattern: RegExp) =>
  page.route(matchApiPath(pathPattern), () => undefined);

export const failRequests = (page: Page, pathPattern: RegExp) => {
  const json: ErrorBody = { code: 'SERVICE_UNAVAILABLE', message: 'Injected failure' };
  return page.route(matchApiPath(pathPattern), (route) => route.fulfill({ status: 503, json }));
};
