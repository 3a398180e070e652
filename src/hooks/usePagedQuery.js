import { DEFAULT_PAGE_SIZE } from '@qistwar/core/schemas/list.js';
import { useState } from 'react';
import { buildQueryKey } from '../stores/queryKey.js';
import { useQuery } from './useQuery.js';

const NO_ITEMS = [];

/** Returns `query.data`, or the previous rows of the same list while a new search `q` loads. */
function useDataDuringSearch(query, listKey) {
  const [previous, setPrevious] = useState(null);
  if (query.data && query.data !== previous?.data) setPrevious({ listKey, data: query.data });
  return query.isLoading && previous?.listKey === listKey ? previous.data : query.data;
}

/** useQuery for a `{ items, nextCursor }` list. `data` also has the first page's other fields. */
export function usePagedQuery(path, params, options) {
  const key = buildQueryKey(path, params);
  const [paging, setPaging] = useState({ key, pageCount: 1 });
  const pageCount = paging.key === key ? paging.pageCount : 1;
  const query = useQuery(path, params, { ...options, pageCount });
  const data = useDataDuringSearch(query, buildQueryKey(path, { ...params, q: null }));
  const items = data?.items ?? NO_ITEMS;
  const hasMore = Boolean(query.data?.nextCursor) && !query.error;
  // Counted from the rows, so that repeated calls of loadMore during one load request one page.
  const loadedPageCount = Math.ceil(items.length / (params?.limit ?? DEFAULT_PAGE_SIZE));
  const isLoadingMore = hasMore && pageCount > loadedPageCount;

  function loadMore() {
    if (hasMore) setPaging({ key, pageCount: loadedPageCount + 1 });
  }

  return { ...query, data, items, hasMore, isLoadingMore, loadMore };
}
