/** Replaces the items of each cached page of an infinite query with `updateItems(items, index)`. */
export function updateCachedPages(queryClient, queryKey, updateItems) {
  queryClient.setQueryData(queryKey, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    }));
    return { ...data, pages };
  });
}

/** Searches every infinite query whose key starts with `queryKey`. */
export function findCachedItem(queryClient, queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
