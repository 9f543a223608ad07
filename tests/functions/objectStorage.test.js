import { createMediaServices } from '../../dev/backend/createMediaServices.js';
import { PORTS } from '../support/emulators.js';
import { testObjectStorage } from '../support/testObjectStorage.js';

testObjectStorage(() => createMediaServices(PORTS).objectStorage);
