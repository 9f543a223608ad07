/** Loads a package outside Jest's module system, which cannot run its ES module dependencies. */
export const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
