import fc from 'fast-check';

import { buildDefect, buildInspection, buildPhoto } from '../builders/inspectionBuilders';
import { Simulation } from './Simulation';
import { createSeededServices } from './storeHarness';
import { FORM_COMMANDS, LIST_COMMANDS } from './userCommands';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;

// Real timers would make a sequence depend on its speed, and outlive the processes that it kills.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const faultArbitrary = fc.option(
  fc.record({
    kind: fc.constantFrom('fail', 'rejectWrites', 'kill'),
    // Most commands make a few calls; a photo import, an export or a launch makes many.
    callIndex: fc.oneof(fc.nat(3), fc.nat(40)),
  }),
  { freq: 2 },
);

const stepArbitrary = fc.record({
  listCommand: fc.constantFrom(...Object.keys(LIST_COMMANDS), 'addDefect', 'editDefect'),
  formCommand: fc.constantFrom(...Object.keys(FORM_COMMANDS), 'addPhoto', 'addPhoto', 'save'),
  index: fc.nat(5),
  fault: faultArbitrary,
  shouldRelaunch: fc.nat(9).map((value) => value === 9),
  relaunchFault: faultArbitrary,
});

async function runSequence(steps) {
  const inspection = buildInspection({
    defects: [buildDefect({ photos: [buildPhoto(), buildPhoto()] })],
    generalPhotos: [buildPhoto()],
  });
  const simulation = new Simulation(await createSeededServices([inspection]), [inspection]);
  await simulation.relaunch();

  for (const step of steps) await simulation.runStep(step);

  await simulation.relaunch();
  simulation.verifyNoOrphans();
  jest.clearAllTimers();
}

it(
  'keeps every acknowledged save and photo, once, whichever call fails or is killed',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), runSequence),
      {
        seed: 20270111,
        numRuns: SEQUENCE_COUNT,
      },
    ),
  TIMEOUT_MS,
);
