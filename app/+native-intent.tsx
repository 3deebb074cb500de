import { sanitizeLink } from '@/lib/links';

export const redirectSystemPath = ({ path }: { path: string }): string => sanitizeLink(path);
