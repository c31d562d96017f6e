import fc from 'fast-check';
import memoize from 'lodash/memoize';
import {FakeNextcloud} from '../../../dev/fake_server/FakeNextcloud';
import {FakeClock} from '../../../dev/fake_services/FakeClock';
import {START_TIME_MS} from '../../support/database_fixture';
import {createSqliteStorage} from '../../support/sqlite_adapter';
import {operationSequence} from './operations';
import {runSimulation} from './run_simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// Leaves time for shrinking a failed sequence.
const TIMEOUT_PER_RUN_MS = 3000;

jest.setTimeout(RUN_COUNT * TIMEOUT_PER_RUN_MS);

const clock = new FakeClock(START_TIME_MS);
const server = new FakeNextcloud({clock});
const storages = {phone: createSqliteStorage(), tablet: createSqliteStorage()};

// One seed gives every test the same sequences, so each runs only once.
const getViolations = memoize(
  operations => runSimulation({server, clock, storages}, operations),
  JSON.stringify,
);

beforeAll(() => server.listen());
afterAll(() => server.close());

function expectNoViolation(violationName) {
  return fc.assert(
    fc.asyncProperty(operationSequence, async operations => {
      const violations = await getViolations(operations);
      expect(violations[violationName]).toEqual([]);
    }),
    {seed: SEED, numRuns: RUN_COUNT},
  );
}

test('all sides are equal and nothing is dirty within five sync rounds', () =>
  expectNoViolation('unsyncedClients'));

test('every saved edit is in some note, unless a user who saw it removed it', () =>
  expectNoViolation('lostTokens'));

test('one create yields one note, which returns at most once per client that had it dirty', () =>
  expectNoViolation('duplicatedCreates'));

test('a conflict copy exists only where both sides changed the text', () =>
  expectNoViolation('unjustifiedCopies'));
