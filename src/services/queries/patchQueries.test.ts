import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { dropLaterPages } from './patchQueries';

it('a list is refetched with one request after dropLaterPages', async () => {
  const queryClient = new QueryClient();
  const queryKey = ['list'];
  const fetchPage = jest.fn(async () => ({ items: [] }));
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
    gcTime: Infinity,
  });
  await observer.refetch();
  await observer.fetchNextPage();
  fetchPage.mockClear();

  dropLaterPages(queryClient, queryKey);
  await queryClient.refetchQueries({ queryKey });

  expect(fetchPage).toHaveBeenCalledTimes(1);
});
