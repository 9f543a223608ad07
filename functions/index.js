import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createProductionServices, SECRET_NAMES } from './src/createProductionServices.js';

export const pauta = createFunctions({
  app: initializeApp(),
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
  createServices: () => createProductionServices(process.env),
});
