import { logger } from 'firebase-functions/logger';
import { JOBS, TRIGGERS } from '../../functions/src/features.js';
import { setUpHttpServers } from '../support/calendar/setUpHttpServers.js';
import {
  failService,
  killBefore,
  loseAcknowledgement,
} from '../support/faults/interceptEffects.js';
import { prepareScenario } from '../support/faults/prepareScenario.js';
import { SCENARIOS } from '../support/faults/scenarios.js';
import { setUpServer } from '../support/server.js';

jest.mock('archiver', () =>
  require('../support/documents/requireNatively.js').requireNatively('archiver'),
);
// The real checks report a fault of a service as their result.
jest.mock('../../functions/src/operator/serviceChecks.js', () => ({
  runServiceChecks: async () => [{ name: 'SMTP', hasPassed: true, detail: null }],
}));

// Each injected fault would be logged.
for (const level of ['warn', 'error']) jest.spyOn(logger, level).mockImplementation(() => {});

const server = setUpServer();
const startServer = setUpHttpServers();

const CASES = Object.entries(SCENARIOS).flatMap(([name, scenarios]) =>
  scenarios.map((scenario) => [name, scenario.name, scenario]),
);

const runConcurrently = (runs) => () => Promise.all(runs.map((invoke) => invoke()));

test('every job and trigger has a scenario', () => {
  expect(Object.keys(SCENARIOS).sort()).toEqual(Object.keys({ ...JOBS, ...TRIGGERS }).sort());
});

describe.each(CASES)('%s, with %s,', (name, _, scenario) => {
  const { present = [], absent = [], services = [] } = scenario;
  let runScenario;
  let baseline;

  beforeEach(async () => {
    runScenario = await prepareScenario(server, name, scenario, { startServer });
    baseline = await runScenario();
  });

  test('does its work with no fault', () => {
    const isMatched = (pattern) => baseline.state.some((line) => pattern.test(line));
    expect({
      present: present.filter(isMatched),
      absent: absent.filter((pattern) => !isMatched(pattern)),
      services: new Set(baseline.services),
    }).toEqual({ present, absent, services: new Set(['db', ...services]) });
  });

  test('leaves the same data and mail when repeated, reordered or concurrent', async () => {
    const schedules = {
      reorderedAndRepeated: (runs) => [...runs.toReversed(), ...runs.toReversed()],
      concurrent: (runs) => [runConcurrently([...runs, ...runs])],
    };
    for (const [fault, schedule] of Object.entries(schedules)) {
      const { state, mailCount } = await runScenario({ schedule });
      expect({ fault, state, mailCount }).toEqual({
        fault,
        state: baseline.state,
        mailCount: baseline.mailCount,
      });
    }
  });

  test('leaves the same data after a kill, a lost acknowledgement or an outage', async () => {
    const faults = [
      ...baseline.services.flatMap((service, index) => [
        [`kill before effect ${index} (${service})`, killBefore(index)],
        [`lost acknowledgement of effect ${index} (${service})`, loseAcknowledgement(index)],
      ]),
      ...services.map((service) => [`outage of ${service}`, failService(service)]),
    ];
    for (const [fault, handleEffect] of faults) {
      const { state } = await runScenario({ handleEffect });
      expect({ fault, state }).toEqual({ fault, state: baseline.state });
    }
  });
});
