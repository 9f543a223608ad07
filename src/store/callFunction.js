/** Calls the Cloud Function `name`, and resolves to its result. */
export const callFunction = (name, data, options) => (dispatch, getState, services) =>
  services.callFunction(name, data, options);
