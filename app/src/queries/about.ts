import type { About } from '@attendance/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAbout } from '../api/me';

export function useAbout(): UseQueryResult<About> {
  return useQuery({ queryKey: ['about'], queryFn: fetchAbout });
}
