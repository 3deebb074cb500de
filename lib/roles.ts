import type { Role, User } from '@/lib/api/schema';

/** Undefined while the signed-in user is loading. */
type RoleHolder = Pick<User, 'roles'> | undefined;

export const isOperator = (user: RoleHolder): boolean =>
  user?.roles.some(({ role }) => role === 'operator') ?? false;

/** True for a volunteer or an administrator of any mosque, and for an operator. */
export const isStaff = (user: RoleHolder): boolean => Boolean(user?.roles.length);

/** An operator has that role at every mosque. */
export const getMosqueRole = (user: RoleHolder, mosqueId: string): Role | null =>
  isOperator(user)
    ? 'operator'
    : (user?.roles.find((grant) => grant.mosqueId === mosqueId)?.role ?? null);
