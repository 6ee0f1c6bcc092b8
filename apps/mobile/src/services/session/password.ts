import type { ChangePasswordRequest } from "@ottempera/domain";

import type { ServerContext } from "../context";

/** The server ends the user's other sessions and keeps this one. */
export async function changePassword({ api }: ServerContext, body: ChangePasswordRequest): Promise<void> {
  await api.sendRequest({ method: "POST", path: "/auth/change-password", body });
}
