import { useOrgList } from './useOrgList';

/**
 * Returns `{ members, status, retry }`; see `useOrgList`. `members` holds `{ id, displayName, email }`
 * of each active member, the caller included, by name. `displayName` is null until it is chosen.
 */
export function useDirectory() {
  const { items, ...listState } = useOrgList('directory');
  return { members: items, ...listState };
}
