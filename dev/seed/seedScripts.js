export function seedScripts() {}
