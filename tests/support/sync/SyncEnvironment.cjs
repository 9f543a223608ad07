const { TestEnvironment } = require('jest-environment-node');
const addNetwork = require('../addNetwork.cjs');

module.exports = addNetwork(TestEnvironment);
