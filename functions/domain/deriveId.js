import { v5 as createNameBasedUuid } from 'uuid';

const NAMESPACE = '6f0c1d5e-8a43-4b7e-9c21-3d5a7e90b4f8';

/** Returns the same UUID for the same `parts` on every device and on the server. */
export const deriveId = (...parts) => createNameBasedUuid(JSON.stringify(parts), NAMESPACE);
