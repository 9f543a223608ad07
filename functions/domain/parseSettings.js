/** Parses `environment` with `schema`, and throws an error that names each unusable setting. */
export function parseSettings(schema, environment) {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const settingNames = new Set(result.error.issues.map((issue) => issue.path[0]));
  throw new Error(`Missing or invalid settings: ${[...settingNames].join(', ')}`);
}
