import { createAction } from '@reduxjs/toolkit';
import { getIndexDefinitions } from './indexRegistry';
import { EMPTY_TABLE, updateTable } from './updateTable';

export const documentsChanged = createAction('documents/changed');

/** Not a slice: Immer would walk and freeze thousands of documents on each load. */
export function documentsReducer(state = {}, action) {
  if (!documentsChanged.match(action)) return state;
  const nextState = { ...state };
  for (const collection of new Set(action.payload.map((change) => change.collection))) {
    const changes = action.payload.filter((change) => change.collection === collection);
    nextState[collection] = updateTable(
      state[collection] ?? EMPTY_TABLE,
      getIndexDefinitions(collection),
      changes,
    );
  }
  return nextState;
}
