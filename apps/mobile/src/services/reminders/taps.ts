import { z } from "zod";

import type { AppRuntime } from "../runtime";
import { updateSessionState } from "../session/storage";

const reminderDataSchema = z.object({ memberId: z.string(), activityId: z.string().optional() });

/** Selects the reminder's membership; that account's navigator then opens the work. */
export async function handleReminderTap(runtime: AppRuntime, data: unknown): Promise<void> {
  const tappedReminder = reminderDataSchema.safeParse(data).data;
  const { accounts } = runtime.sessionStore.getState();
  // A delivered notification can outlive the sign-in that scheduled it.
  if (tappedReminder && accounts.some(({ membership }) => membership.memberId === tappedReminder.memberId)) {
    await updateSessionState(runtime, { selectedMemberId: tappedReminder.memberId, tappedReminder });
  }
}
