import { useApiQuery } from '../../data/useApiQuery.js';

function indexPropsById({ items }) {
  return new Map(items.map((prop) => [prop.id, prop]));
}

/** Queries the prop kit. `data` is a Map by prop id, in display order. */
export function usePropsQuery() {
  return useApiQuery({
    queryKey: ['props'],
    path: '/props',
    persist: true,
    select: indexPropsById,
  });
}
