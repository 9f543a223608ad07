import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectActiveDocument } from '../store/documents/selectors';
import { selectIsLoading } from '../store/sync/syncSlice';
import { setStartupDocuments } from '../store/sync/thunks';

/** Returns the document, or null when it is missing or in Trash. */
export const useDocument = (collection, documentId) =>
  useSelector((state) => (documentId ? selectActiveDocument(state, collection, documentId) : null));

export const useIsLoading = (collection) =>
  useSelector((state) => selectIsLoading(state, collection));

/**
 * Makes the next launch load these documents of `collection` before any others. For Home's content.
 * `name` is the storage key of the list: two callers with the same `collection` need different names.
 */
export function useStartupDocuments(collection, documentIds, name = collection) {
  const dispatch = useDispatch();
  const isLoading = useIsLoading(collection);
  const joinedIds = documentIds.join();

  useEffect(() => {
    if (isLoading) return;
    const locations = joinedIds
      .split(',')
      .filter(Boolean)
      .map((documentId) => ({ collection, documentId }));
    dispatch(setStartupDocuments(name, locations));
  }, [dispatch, name, collection, joinedIds, isLoading]);
}
