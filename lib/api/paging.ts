import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `useInfiniteQuery` options of every list route. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) => page.nextCursor,
};

export const flattenPages = <Item>(data: InfiniteData<Page<Item>>): Item[] =>
  data.pages.flatMap((page) => page.items);
