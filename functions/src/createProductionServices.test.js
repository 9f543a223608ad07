import { createProductionServices } from './createProductionServices.js';

test('a deployment with no settings is told each missing one', () => {
  expect(() => createProductionServices({})).toThrow(/SECRET_KEY.*SMTP_URL.*MAIL_FROM/s);
});
