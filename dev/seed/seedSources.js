export function seedSources() {}
