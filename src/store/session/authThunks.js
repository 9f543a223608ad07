export const requestCode =
  (email) =>
  (dispatch, getState, { auth }) =>
    auth.requestCode(email);

export const signInWithCode =
  (email, code) =>
  (dispatch, getState, { auth }) =>
    auth.signInWithCode(email, code);

export const signInWithPassword =
  ({ email, password }) =>
  (dispatch, getState, { auth }) =>
    auth.signInWithPassword(email, password);

export const setPassword =
  (password) =>
  (dispatch, getState, { auth }) =>
    auth.setPassword(password);
