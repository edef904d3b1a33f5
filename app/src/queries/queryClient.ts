import { QueryClient, type QueryKey } from '@tanstack/react-query';

// The socket and the connection store decide when to fetch again, not timers or focus.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
  },
});

/** Everything of a team lives under this key, so that it is refreshed and forgotten together. */
export const teamKey = (teamId: string, ...rest: string[]): QueryKey => ['team', teamId, ...rest];

/** The event's detail; with `rest`, something else of that event, such as its carpools. */
export const eventKey = (teamId: string, eventId: string, ...rest: string[]): QueryKey =>
  teamKey(teamId, 'event', eventId, ...rest);

/** Fetches again what is on screen under this key, or everything on screen. */
export async function refresh(queryKey: QueryKey = []): Promise<void> {
  // A request that is under way may have been answered before the change.
  void queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}
