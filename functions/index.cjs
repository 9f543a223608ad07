// CommonJS, because an ES module cannot export functions whose names come from a table.
const { initializeApp } = require('firebase-admin/app');
const { defineSecret } = require('firebase-functions/params');
const { createFunctions } = require('./src/createFunctions.js');
const { createProductionServices, SECRET_NAMES } = require('./src/createProductionServices.js');

module.exports = createFunctions({
  app: initializeApp(),
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
  createServices: () => createProductionServices(process.env),
});
