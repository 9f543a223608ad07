import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsContentLoading } from '../../store/search/selectors';
import { prepareSearch } from '../../store/search/thunks';

/** Starts after Home has settled, and takes less than a frame at a time. */
const BACKGROUND_SCHEDULE = { delayMs: 2000, sliceMs: 6 };

/** Prepares search once the content has loaded, so that the first query does not wait for it. */
export function SearchHost() {
  const dispatch = useDispatch();
  const isLoading = useSelector(selectIsContentLoading);
  useEffect(
    () => (isLoading ? undefined : dispatch(prepareSearch(BACKGROUND_SCHEDULE))),
    [dispatch, isLoading],
  );
  return null;
}
