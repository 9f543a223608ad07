const REASONS_BY_CODE = {
  // The Functions SDK reports a failed request as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  unavailable: 'unreachable',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/user-disabled': 'invalid_credentials',
  'auth/too-many-requests': 'rate_limited',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
};

/** Returns `{ reason, values }` for the translation `errors.<reason>`. */
export function describeError(error) {
  return {
    reason: error.details?.reason ?? REASONS_BY_CODE[error.code] ?? 'unknown',
    values: error.details?.values,
  };
}
