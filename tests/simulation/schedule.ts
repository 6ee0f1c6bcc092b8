import fc from "fast-check";

import { deviceEvents, synchronizeWithFaults } from "./deviceEvents";
import { assertEndConditions } from "./endConditions";
import { closeDevices, createEnvironment, DEVICE_COUNT, START_TIME } from "./environment";
import { serverEvents } from "./serverEvents";
import { userActions } from "./userActions";
import { createInMemoryApi } from "../../dev/fakes/inMemoryApi";
import { LOST_RESPONSE, UNREACHABLE } from "../support/sync";

const MAX_STEP_COUNT = 60;
const STEP_FUNCTIONS = { ...userActions, ...deviceEvents, ...serverEvents, synchronizeWithFaults };
const FAULTS = [
  null,
  null,
  null,
  LOST_RESPONSE,
  LOST_RESPONSE,
  UNREACHABLE,
  { type: "status", status: 429 },
  { type: "status", status: 503 },
];

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...Object.keys(userActions)) },
    // Answers by several people to one checklist are the only changes that a reapply must merge.
    { weight: 2, arbitrary: fc.constant("answerChecklistItem") },
    { weight: 5, arbitrary: fc.constant("synchronizeWithFaults") },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(deviceEvents)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(serverEvents)) },
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  /** Selects the record that the step acts on. */
  choice: fc.nat(59),
  /** Selects the value that the step sets. */
  variant: fc.nat(5),
  /** One entry for each of the first requests of a sync. */
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
});

async function runSchedule(server, steps, configureDevice) {
  const environment = await createEnvironment(server);
  const { devices, members, ledgers } = environment;
  devices.forEach(configureDevice);
  try {
    for (const [stepIndex, step] of steps.entries()) {
      const { deviceIndex } = step;
      const actor = { device: devices[deviceIndex], member: members[deviceIndex], ledger: ledgers[deviceIndex] };
      // Each step has a time and a marker of its own, by which its change is recognized later.
      server.clock.advanceMinutes(0.1);
      await STEP_FUNCTIONS[step.name]({ ...environment, ...step, ...actor, marker: `step-${stepIndex}` });
    }
    await assertEndConditions(environment);
  } finally {
    closeDevices(environment);
  }
}

/** Runs the schedules that `parameters` generates on one server, each in an organization of its own. */
export async function runSchedules(parameters, configureDevice = (_device) => {}) {
  const server = await createInMemoryApi({ now: START_TIME });
  const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: "max" });
  try {
    const property = fc.asyncProperty(scheduleArbitrary, (steps) => runSchedule(server, steps, configureDevice));
    await fc.assert(property, { unbiased: true, includeErrorInReport: true, ...parameters });
  } finally {
    await server.app.close();
    server.database.$client.close();
  }
}
