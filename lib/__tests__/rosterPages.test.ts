import type { RosterPage } from '@/lib/api/schema';
import { findPageIndex, hasStalePage, refetchPageRange, type RosterPages } from '@/lib/rosterPages';

const PAGE_SIZE = 2;
const IDS = ['b', 'd', 'f', 'h', 'j', 'l'];

/** Pages `ids` as the server does: the cursor is the last key of the previous page. */
const createFetchPage = (ids: string[], revision: number) =>
  jest.fn(async (cursor: string | undefined) => {
    const remainingIds = ids.filter((id) => id > (cursor ?? ''));
    return {
      items: remainingIds.slice(0, PAGE_SIZE).map((id) => ({ id })),
      nextCursor: remainingIds.length > PAGE_SIZE ? remainingIds[PAGE_SIZE - 1] : null,
      totals: { revision },
    } as RosterPage;
  });

const loadPages = async (): Promise<RosterPages> => {
  const pageParams = [undefined, 'd', 'h'];
  return { pages: await Promise.all(pageParams.map(createFetchPage(IDS, 1))), pageParams };
};

const listIds = ({ pages }: RosterPages) => pages.flatMap(({ items }) => items.map(({ id }) => id));
const MIDDLE_PAGE = { firstIndex: 1, lastIndex: 1 };

describe('refetchPageRange', () => {
  test('requests only the pages of the range', async () => {
    const fetchPage = createFetchPage(IDS, 2);

    const result = await refetchPageRange(await loadPages(), MIDDLE_PAGE, fetchPage);

    expect(fetchPage.mock.calls).toEqual([['d']]);
    expect(result.pages.map(({ totals }) => totals.revision)).toEqual([1, 2, 1]);
  });

  test.each([
    ['an added row', ['b', 'd', 'e', 'f', 'h', 'j', 'l'], ['b', 'd', 'e', 'f']],
    ['a removed row', ['b', 'd', 'h', 'j', 'l'], ['b', 'd', 'h', 'j']],
  ])('drops the later pages when %s moves the cursor', async (_, serverIds, expectedIds) => {
    const fetchPage = createFetchPage(serverIds, 2);

    const result = await refetchPageRange(await loadPages(), MIDDLE_PAGE, fetchPage);

    expect(listIds(result)).toEqual(expectedIds);
  });

  test('starts each page of the range at the new cursor', async () => {
    const fetchPage = createFetchPage(['a', ...IDS], 2);

    const range = { firstIndex: 0, lastIndex: 1 };
    const result = await refetchPageRange(await loadPages(), range, fetchPage);

    expect(listIds(result)).toEqual(['a', 'b', 'd', 'f']);
  });

  test('stops at the end of a roster that has become shorter', async () => {
    const fetchPage = createFetchPage(['b'], 2);

    const range = { firstIndex: 0, lastIndex: 2 };
    const result = await refetchPageRange(await loadPages(), range, fetchPage);

    expect(listIds(result)).toEqual(['b']);
  });
});

test('hasStalePage ignores the pages outside the range', async () => {
  const pages = await refetchPageRange(await loadPages(), MIDDLE_PAGE, createFetchPage(IDS, 2));

  expect(hasStalePage(pages, MIDDLE_PAGE, 2)).toBe(false);
  expect(hasStalePage(pages, { firstIndex: 1, lastIndex: 2 }, 2)).toBe(true);
});

test.each([
  [1, 0],
  [2, 1],
  [99, 2],
])('findPageIndex maps row %i to page %i', async (rowIndex, expectedIndex) => {
  expect(findPageIndex(await loadPages(), rowIndex)).toBe(expectedIndex);
});
