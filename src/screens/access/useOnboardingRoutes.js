/** Returns the routes that a member has to pass before the app opens, or null. */
export function useOnboardingRoutes() {
  return null;
}
