import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIndex } from '../../store/documents/selectors';
import { reconcileTitles } from '../../store/notes/reconcileTitles';
import { selectNotebooks } from '../../store/notes/selectors';

/** Longer than the editor's save interval, so that nothing is reconciled between keystrokes. */
const RECONCILE_DELAY_MS = 1000;

const selectHasAllNotes = ({ sync: { statusByCollection } }) =>
  statusByCollection.notes === 'ready' && statusByCollection.notebooks === 'ready';

export function NotesHost() {
  const dispatch = useDispatch();
  const hasAllNotes = useSelector(selectHasAllNotes);
  const notesByTitle = useSelector((state) => selectIndex(state, 'notes', 'byTitle'));
  const notebooks = useSelector(selectNotebooks);

  useEffect(() => {
    if (!hasAllNotes) return undefined;
    const timer = setTimeout(() => dispatch(reconcileTitles()), RECONCILE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hasAllNotes, notesByTitle, notebooks]);

  return null;
}
