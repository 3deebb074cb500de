const UNSAFE_LINK_PATTERN = /^saff:.*[^\w/-]/;

/** Route parameters become parts of API paths, so a link with a query or an escape opens the app only. */
export const sanitizeLink = (link: string): string => (UNSAFE_LINK_PATTERN.test(link) ? '/' : link);
