/** Returns an error with the `details` of a callable's refusal, which `describeError` reads. */
export const createRefusal = (reason, values) =>
  Object.assign(new Error(reason), { details: { reason, values } });
