import { useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 1500;

/** Polls a list that the dev server serves at `path`. */
export function useDevQuery<Item>(path: string): Item[] {
  const { data = [] } = useQuery({
    queryKey: ['dev', path],
    queryFn: async () => (await window.porchlightDev.server.get<Item[]>(path)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data;
}
