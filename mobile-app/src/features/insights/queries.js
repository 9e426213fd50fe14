import { useApiQuery } from '../../shared/api';

export function useInsights() {
  return useApiQuery({ queryKey: ['insights'], url: '/insights', isPersisted: true });
}
