/** Options and pure updates shared by the API's cursor-paged lists. */
import { compareText, type Page } from '@ramal/core';
import type { InfiniteData } from '@tanstack/react-query';

type TimeSortKey = { id: string; created_at: string };

export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.next_cursor,
};

export function compareNewestFirst(a: TimeSortKey, b: TimeSortKey): number {
  return compareText(b.created_at, a.created_at) || compareText(b.id, a.id);
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function selectFirstPage(
  data: InfiniteData<unknown>,
): InfiniteData<unknown> {
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

/** Replaces the items of each page with the result of `getItems`. */
export function replaceItems<ListPage extends Page<unknown>>(
  data: InfiniteData<ListPage>,
  getItems: (page: ListPage) => ListPage['items'],
): InfiniteData<ListPage> {
  const pages = data.pages.map(page => ({ ...page, items: getItems(page) }));
  return { ...data, pages };
}

export function removeItem<ListPage extends Page<{ id: string }>>(
  data: InfiniteData<ListPage>,
  id: string,
): InfiniteData<ListPage> {
  return replaceItems(data, page => page.items.filter(item => item.id !== id));
}

/** An `item` that sorts after the loaded pages is left to arrive with its own page. */
export function upsertItem<
  Item extends { id: string },
  ListPage extends Page<Item>,
>(
  data: InfiniteData<ListPage>,
  item: Item,
  compareItems: (a: Item, b: Item) => number,
): InfiniteData<ListPage> {
  const targetPage = data.pages.find(
    page =>
      page.next_cursor === null ||
      page.items.some(other => compareItems(item, other) <= 0),
  );
  if (!targetPage) {
    return data;
  }
  const otherItems = targetPage.items.filter(other => other.id !== item.id);
  const items = [item, ...otherItems].sort(compareItems);
  return replaceItems(data, page => (page === targetPage ? items : page.items));
}
