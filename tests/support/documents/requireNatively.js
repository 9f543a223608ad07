/** Loads a package outside Jest's module system, which cannot run a package's own `import()`. */
export const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
