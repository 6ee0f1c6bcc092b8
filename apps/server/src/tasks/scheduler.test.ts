import { setImmediate } from "node:timers/promises";

import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { startScheduler } from "./scheduler";
import { sendRequest } from "../../../../tests/support/apiClient";
import { createCompany } from "../../../../tests/support/company";
import { createActivity } from "../../../../tests/support/records";
import { systemClock } from "../core/context";

const TWO_SECONDS_BEFORE_MIDNIGHT_IN_ROME = "2027-01-31T22:59:58Z";

let company;
let logger;
let stopScheduler;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  await sendRequest(company.server, "POST", "/auth/reset", { email: "officer@example.com" });
  logger = { error: vi.fn() };
  vi.useFakeTimers({
    toFake: ["Date", "setTimeout", "clearTimeout"],
    now: new Date(TWO_SECONDS_BEFORE_MIDNIGHT_IN_ROME),
  });
});

afterEach(async () => {
  await stopScheduler();
  vi.useRealTimers();
});

function startJobs() {
  stopScheduler = startScheduler({ ...company.server, clock: systemClock }, logger);
}

/** Makes the next mail wait, and returns the function that lets it finish. */
function blockNextMail() {
  let resolveMail;
  const pendingMail = new Promise((resolve) => (resolveMail = resolve));
  vi.spyOn(company.server.mailer, "sendMail").mockReturnValueOnce(pendingMail);
  return resolveMail;
}

async function getStatus(activity) {
  return (await company.officer.get(`/activities/${activity.id}`)).body.status;
}

it("marks overdue activities at start", async () => {
  const activity = await createActivity(company, { dueDate: "2027-01-30" });

  startJobs();
  await stopScheduler();

  expect(await getStatus(activity)).toBe("overdue");
});

it.each([
  [1, "open"],
  [4, "overdue"],
])("%i seconds after 23:59:58, leaves an activity due that day %s", async (secondCount, expectedStatus) => {
  const activity = await createActivity(company, { dueDate: "2027-01-31" });

  startJobs();
  await setImmediate();
  await vi.advanceTimersByTimeAsync(secondCount * 1000);
  await stopScheduler();

  expect(await getStatus(activity)).toBe(expectedStatus);
});

it("logs a failed job and runs it again", async () => {
  const error = new Error("Connection refused");
  vi.spyOn(company.server.mailer, "sendMail").mockRejectedValueOnce(error);

  startJobs();
  await setImmediate();
  await vi.advanceTimersByTimeAsync(5000);
  await stopScheduler();

  expect(logger.error.mock.calls).toEqual([[{ err: error, job: "deliverMail" }, "job failed"]]);
  expect(company.server.mailer.sentMails).toContainEqual(expect.objectContaining({ to: "officer@example.com" }));
});

it("starts no run while the previous one is in progress", async () => {
  const finishMail = blockNextMail();

  startJobs();
  await vi.advanceTimersByTimeAsync(30_000);
  const attemptCount = company.server.mailer.sendMail.mock.calls.length;
  finishMail();

  expect(attemptCount).toBe(1);
});

it("schedules nothing once it is stopped", async () => {
  startJobs();
  await stopScheduler();

  expect(vi.getTimerCount()).toBe(0);
});
