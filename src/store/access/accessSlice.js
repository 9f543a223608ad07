import { createSlice } from '@reduxjs/toolkit';

const LOADING_LIST = { items: [], status: 'loading' };

/** The org's lists by name, each `{ items, status }`. `status` is `loading`, `ready` or `failed`. */
export const accessSlice = createSlice({
  name: 'access',
  initialState: {},
  reducers: {
    orgListReceived(state, { payload: { listName, items } }) {
      state[listName] = { items, status: 'ready' };
    },
    orgListFailed(state, { payload: listName }) {
      state[listName] = { items: [], status: 'failed' };
    },
    orgListReset(state, { payload: listName }) {
      delete state[listName];
    },
  },
  selectors: { selectOrgList: (state, listName) => state[listName] ?? LOADING_LIST },
});

export const { orgListReceived, orgListFailed, orgListReset } = accessSlice.actions;
export const { selectOrgList } = accessSlice.selectors;
