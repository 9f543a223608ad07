// The emulator sets K_SERVICE, which makes Google's libraries query the cloud metadata server.
delete process.env.K_SERVICE;
process.env.METADATA_SERVER_DETECTION = 'none';

const { createFunctions } = require('../../functions/src/createFunctions.js');
const { createAdminApp } = require('../backend/createAdminApp.js');
const { createDevServices } = require('../backend/createDevServices.js');
const { getPorts } = require('../settings.js');

module.exports = createFunctions({
  app: createAdminApp(),
  createServices: () => createDevServices(getPorts(process.env.PAUTA_STACK_PORT)),
});
