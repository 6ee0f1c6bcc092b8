// Creates the demo data through the server's services, one simulated day at a time, so its audit trail is real.
import { addCalendarDays, getCalendarDate, type Member } from "@ottempera/domain";

import type { Dependencies } from "../../apps/server/src/core/context";
import { runTransaction } from "../../apps/server/src/core/transaction";
import { getActiveMembership } from "../../apps/server/src/services/auth/authentication";
import { hashPassword } from "../../apps/server/src/services/auth/passwordHash";
import { markOverdueActivities } from "../../apps/server/src/tasks/jobs/markOverdueActivities";
import { createFakeClock } from "../fakes/server/clock";
import { TEST_PASSWORD } from "../logins";
import { createDemoCompany, createEmptyOrganizations } from "./company";
import { HISTORY_DAYS, type Demo, type ServiceCall } from "./demo";
import { performDailyWork } from "./routine";
import { activitySteps } from "./steps/activities";
import { controlSteps } from "./steps/controls";
import { fieldSteps } from "./steps/field";
import { moduleSteps } from "./steps/modules";
import { organizationSteps } from "./steps/organization";
import { processSteps } from "./steps/processes";

const STEPS = [...organizationSteps, ...fieldSteps, ...activitySteps, ...moduleSteps, ...processSteps, ...controlSteps];

/** When the work of a day begins, in UTC. */
const START_TIMES = ["07:35", "13:10", "08:20", "09:50", "14:05"];

export async function seedDemoData(serverDependencies: Dependencies): Promise<void> {
  const today = getCalendarDate(serverDependencies.clock.getCurrentTime(), "Europe/Rome");
  const getDate: Demo["getDate"] = (dayCount) => addCalendarDays(today, dayCount);
  const clock = createFakeClock(`${getDate(-HISTORY_DAYS - 1)}T08:00:00Z`);
  const dependencies = { ...serverDependencies, clock };

  const passwordHash = await hashPassword(TEST_PASSWORD);
  const company = await runTransaction(dependencies, (transaction) => createDemoCompany(transaction, passwordHash));
  function runAs<Result>({ userId, orgId }: Member, callService: ServiceCall<Result>): Promise<Result> {
    clock.advanceMinutes(3);
    return runTransaction<Result>(dependencies, (transaction) =>
      callService({ ...transaction, ...getActiveMembership(transaction.database, userId, orgId) }),
    );
  }
  const demo = { ...company, dependencies, getDate, runAs };

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo -= 1) {
    clock.setTime(`${getDate(-daysAgo)}T00:00:01Z`);
    await markOverdueActivities(dependencies);
    clock.setTime(`${getDate(-daysAgo)}T${START_TIMES[daysAgo % START_TIMES.length]}:00Z`);
    for (const step of STEPS.filter((candidate) => candidate.daysAgo === daysAgo)) {
      await step.run(demo);
    }
    await performDailyWork(demo, getDate(-daysAgo));
  }
  await markOverdueActivities(serverDependencies);
  await runTransaction(serverDependencies, (transaction) => createEmptyOrganizations(transaction, passwordHash));
}
