import type { PermissionResponse } from 'expo';

import { toPermissionState } from '../permissionState';

test.each([
  { status: 'undetermined', granted: false, canAskAgain: true, expected: 'undetermined' },
  { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
  { status: 'denied', granted: false, canAskAgain: true, expected: 'denied' },
  { status: 'denied', granted: false, canAskAgain: false, expected: 'blocked' },
  { status: 'denied', granted: true, canAskAgain: true, expected: 'denied' },
])(
  'status=$status granted=$granted canAskAgain=$canAskAgain maps to $expected',
  ({ expected, ...response }) => {
    expect(toPermissionState(response as PermissionResponse)).toBe(expected);
  },
);
