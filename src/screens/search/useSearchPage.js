import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSearchPage } from '../../store/search/selectors';
import { prepareSearch } from '../../store/search/thunks';

const SLICE_MS = 50;

/**
 * Returns the latest page of `selectSearchPage` with its `query`, or null before the first one.
 * The search runs after the next frame, which shows the keystroke, and a keystroke that is already
 * waiting cancels it. It follows changes to the documents, except while another screen is on top.
 */
export function useSearchPage({ query, collection, limit }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const documents = useSelector((state) => (isFocused ? state.documents : null));
  const [page, setPage] = useState(null);

  useEffect(() => {
    if (!documents) return;
    const onReady = (state) =>
      setPage({ query, ...selectSearchPage(state, { query, collection, limit }) });
    let cancelSearch;
    const frameId = requestAnimationFrame(() => {
      cancelSearch = dispatch(prepareSearch({ sliceMs: SLICE_MS, onReady }));
    });
    return () => {
      cancelAnimationFrame(frameId);
      cancelSearch?.();
    };
  }, [dispatch, documents, query, collection, limit]);

  return page;
}
