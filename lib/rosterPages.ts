import type { InfiniteData } from '@tanstack/react-query';

import type { RosterEntry, RosterPage } from '@/lib/api/schema';

export type RosterPages = InfiniteData<RosterPage, string | undefined>;

/** Both indexes are inclusive. */
export interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

/** Returns the last index when `rowIndex` is beyond the loaded rows. */
export const findPageIndex = ({ pages }: RosterPages, rowIndex: number): number => {
  let rowCount = 0;
  const pageIndex = pages.findIndex(({ items }) => (rowCount += items.length) > rowIndex);
  return pageIndex === -1 ? pages.length - 1 : pageIndex;
};

export const hasStalePage = (
  { pages }: RosterPages,
  { firstIndex, lastIndex }: PageRange,
  revision: number,
): boolean =>
  pages.slice(firstIndex, lastIndex + 1).some(({ totals }) => totals.revision < revision);

/**
 * Refetches the pages of `range` only. An added or removed row moves the cursor at the end of the
 * range; the later pages would then skip or repeat a row, so they are dropped and load on scroll.
 */
export const refetchPageRange = async (
  previous: RosterPages,
  { firstIndex, lastIndex }: PageRange,
  fetchPage: (cursor: string | undefined) => Promise<RosterPage>,
): Promise<RosterPages> => {
  const pages = previous.pages.slice(0, firstIndex);
  const pageParams = previous.pageParams.slice(0, firstIndex);
  let cursor: string | null | undefined = previous.pageParams[firstIndex];

  while (cursor !== null && pages.length <= lastIndex) {
    const page = await fetchPage(cursor);
    pages.push(page);
    pageParams.push(cursor);
    cursor = page.nextCursor;
  }
  if (cursor !== previous.pageParams[pages.length]) {
    return { pages, pageParams };
  }
  return {
    pages: [...pages, ...previous.pages.slice(pages.length)],
    pageParams: [...pageParams, ...previous.pageParams.slice(pages.length)],
  };
};

export const replaceEntry = (previous: RosterPages, entry: RosterEntry): RosterPages => ({
  ...previous,
  pages: previous.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === entry.id ? entry : item)),
  })),
});
