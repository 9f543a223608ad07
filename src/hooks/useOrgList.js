import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { orgListReset, selectOrgList } from '../store/access/accessSlice';
import { watchOrgList } from '../store/access/orgLists';
import { selectIsConnected } from '../store/sync/syncSlice';

/**
 * Returns `{ items, status, retry }` of a list of the member's org, live while the caller is mounted.
 * `status` is `loading`, `ready`, `failed`, or `offline` when the list has not been received yet.
 */
export function useOrgList(listName) {
  const dispatch = useDispatch();
  const { items, status } = useSelector((state) => selectOrgList(state, listName));
  const isConnected = useSelector(selectIsConnected);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => dispatch(watchOrgList(listName)), [dispatch, listName, attemptCount]);

  function retry() {
    dispatch(orgListReset(listName));
    setAttemptCount(attemptCount + 1);
  }

  return { items, status: status === 'loading' && !isConnected ? 'offline' : status, retry };
}
