/** A failed request to a URL from a user. `values` are the parameters of its message in the app. */
export class RequestError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    Object.assign(this, { name: 'RequestError', code, values });
  }
}
