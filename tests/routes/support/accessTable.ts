// The expected status of each valid request, written from the role matrix and never from the permission table.
// The operator is the assignee of the fixture's activities. `unrelated` is another operator, in a unit without sites;
// `foreign` is the admin of another organization, who acts in their own. The officer made the approval request.
const ACCESS_TABLE = `
  request                                        | admin | officer | approver | operator | auditor | unrelated | foreign
  POST /auth/change-password                     | 200   | 200     | 200      | 200      | 200     | 200       | 200
  PUT /preferences                               | 200   | 200     | 200      | 200      | 200     | 200       | 200
  GET /sync                                      | 200   | 200     | 200      | 200      | 200     | 200       | 200
  POST /sync/missing-writes                      | 200   | 200     | 200      | 200      | 200     | 200       | 200

  PATCH /organization                            | 200   | 403     | 403      | 403      | 403     | 403       | 200
  POST /units                                    | 200   | 403     | 403      | 403      | 403     | 403       | 404
  PATCH /units/{id}                              | 200   | 403     | 403      | 403      | 403     | 403       | 404
  DELETE /units/{id}                             | 200   | 403     | 403      | 403      | 403     | 403       | 404
  POST /members                                  | 200   | 403     | 403      | 403      | 403     | 403       | 404
  PATCH /members/{id}                            | 200   | 403     | 403      | 403      | 403     | 403       | 404
  PATCH /members/{id} approval limit             | 200   | 403     | 403      | 403      | 403     | 403       | 404
  PATCH /members/{id} admin's approval limit     | 403   | 200     | 403      | 403      | 403     | 403       | 404
  DELETE /members/{id}                           | 200   | 403     | 403      | 403      | 403     | 403       | 404
  POST /members/{id}/resend-invitation           | 200   | 403     | 403      | 403      | 403     | 403       | 404
  POST /members/{id}/reassign                    | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /members/{id}/reassign officer's request  | 200   | 403     | 403      | 403      | 403     | 403       | 404
  PUT /modules/{key}                             | 200   | 403     | 403      | 403      | 403     | 403       | 200
  POST /process-templates                        | 200   | 403     | 403      | 403      | 403     | 403       | 404
  PATCH /process-templates/{id}                  | 200   | 403     | 403      | 403      | 403     | 403       | 404
  DELETE /process-templates/{id}                 | 200   | 403     | 403      | 403      | 403     | 403       | 404

  GET /processes/{id}                            | 200   | 200     | 200      | 404      | 200     | 404       | 404
  GET /processes/{id} of the operator's activity | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /processes                                | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /processes from a template                | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /processes of the approver                | 200   | 200     | 200      | 403      | 403     | 403       | 404
  PATCH /processes/{id}                          | 200   | 200     | 403      | 403      | 403     | 403       | 404
  PATCH /processes/{id} of the approver          | 200   | 200     | 200      | 403      | 403     | 403       | 404
  DELETE /processes/{id}                         | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /processes/{id}/submit                    | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /processes/{id}/submit of the approver    | 200   | 200     | 200      | 403      | 403     | 403       | 404
  POST /obligations/{key}/adopt                  | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /obligation-exclusions                    | 200   | 200     | 403      | 403      | 403     | 403       | 200
  DELETE /obligation-exclusions/{id}             | 200   | 200     | 403      | 403      | 403     | 403       | 404

  GET /activities                                | 200   | 200     | 200      | 200      | 200     | 200       | 200
  GET /activities filtered                       | 200   | 200     | 200      | 200      | 200     | 200       | 200
  GET /activities/{id}                           | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /activities                               | 200   | 200     | 403      | 403      | 403     | 403       | 404
  PATCH /activities/{id}                         | 200   | 200     | 403      | 403      | 403     | 404       | 404
  PATCH /activities/{id} checklist               | 200   | 200     | 403      | 200      | 403     | 404       | 404
  POST /activities/{id}/complete                 | 200   | 200     | 403      | 200      | 403     | 404       | 404
  POST /activities/{id}/cancel                   | 200   | 200     | 403      | 403      | 403     | 403       | 404

  GET /approval-requests/{id}                    | 200   | 200     | 200      | 403      | 200     | 403       | 404
  POST /approval-requests/{id}/approve           | 403   | 403     | 200      | 403      | 403     | 403       | 404
  POST /approval-requests/{id}/reject            | 403   | 403     | 200      | 403      | 403     | 403       | 404
  POST /approval-requests/{id}/withdraw          | 403   | 200     | 403      | 403      | 403     | 403       | 404
  POST /approval-requests/{id}/reassign          | 200   | 403     | 403      | 403      | 403     | 403       | 404
  POST /delegations                              | 200   | 200     | 200      | 403      | 403     | 403       | 404
  DELETE /delegations/{id}                       | 200   | 200     | 200      | 403      | 403     | 403       | 404

  GET /sites/{id}                                | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /sites                                    | 200   | 200     | 403      | 200      | 403     | 403       | 404
  PATCH /sites/{id}                              | 200   | 200     | 403      | 200      | 403     | 404       | 404
  DELETE /sites/{id}                             | 200   | 200     | 403      | 200      | 403     | 404       | 404
  GET /sites/{id}/labels                         | 200   | 200     | 200      | 200      | 200     | 404       | 404
  GET /sites/{id}/inspection-register            | 200   | 200     | 200      | 403      | 200     | 403       | 404
  GET /assets/{id}                               | 200   | 200     | 200      | 200      | 200     | 404       | 404
  GET /assets/{id}/photos                        | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /assets                                   | 200   | 200     | 403      | 200      | 403     | 404       | 404
  PATCH /assets/{id}                             | 200   | 200     | 403      | 200      | 403     | 404       | 404
  DELETE /assets/{id}                            | 200   | 200     | 403      | 200      | 403     | 404       | 404
  GET /surveys                                   | 200   | 200     | 200      | 200      | 200     | 200       | 200
  GET /surveys filtered                          | 200   | 200     | 200      | 200      | 200     | 200       | 200
  GET /surveys/{id}                              | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /surveys                                  | 200   | 200     | 403      | 200      | 403     | 404       | 404

  GET /attachments                               | 200   | 200     | 200      | 200      | 200     | 404       | 404
  GET /attachments/{id}/content                  | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /attachments                              | 200   | 200     | 403      | 200      | 403     | 404       | 404
  DELETE /attachments/{id}                       | 200   | 200     | 403      | 200      | 403     | 404       | 404

  GET /non-conformities/{id}                     | 200   | 200     | 200      | 200      | 200     | 404       | 404
  POST /non-conformities                         | 200   | 200     | 403      | 200      | 403     | 404       | 404
  PATCH /non-conformities/{id}                   | 200   | 200     | 403      | 403      | 403     | 404       | 404
  PATCH /non-conformities/{id} corrective action | 200   | 200     | 403      | 200      | 403     | 404       | 404
  POST /non-conformities/{id}/close              | 200   | 200     | 403      | 403      | 403     | 403       | 404

  GET /model-versions/in-force                   | 200   | 200     | 200      | 200      | 200     | 200       | 200
  POST /model-versions                           | 200   | 200     | 403      | 403      | 403     | 403       | 200
  PATCH /model-versions/{id}                     | 200   | 200     | 403      | 403      | 403     | 403       | 404
  DELETE /model-versions/{id}                    | 200   | 200     | 403      | 403      | 403     | 403       | 404
  POST /model-acknowledgements                   | 200   | 200     | 200      | 200      | 403     | 200       | 404
  POST /offense-exclusions                       | 200   | 200     | 403      | 403      | 403     | 403       | 200
  DELETE /offense-exclusions/{id}                | 200   | 200     | 403      | 403      | 403     | 403       | 404

  GET /audit-events                              | 200   | 200     | 403      | 403      | 200     | 403       | 200
  GET /audit-events filtered                     | 200   | 200     | 403      | 403      | 200     | 403       | 200
  GET /audit-events/export                       | 200   | 200     | 403      | 403      | 200     | 403       | 200
  GET /audit-events/verification                 | 200   | 200     | 403      | 403      | 200     | 403       | 200
  GET /supervisory-events                        | 200   | 200     | 403      | 403      | 200     | 403       | 200
  GET /evidence-export                           | 200   | 200     | 403      | 403      | 200     | 403       | 200
  GET /exports/{entityType}                      | 200   | 200     | 403      | 403      | 200     | 403       | 200
  POST /imports                                  | 200   | 200     | 403      | 403      | 403     | 403       | 200
  POST /imports people                           | 200   | 403     | 403      | 403      | 403     | 403       | 200
  GET /imports/{id}                              | 404   | 200     | 404      | 404      | 404     | 404       | 404
`;

const [[, ...callerNames], ...rows] = ACCESS_TABLE.split("\n")
  .filter((line) => line !== "")
  .map((line) => line.split("|").map((cell) => cell.trim()));

export const ACCESS_RULES = rows.map(([requestName, ...statuses]) => ({
  requestName,
  statusByCaller: Object.fromEntries(callerNames.map((callerName, index) => [callerName, Number(statuses[index])])),
}));

/** Returns the first role for which `requestName` succeeds. A public route succeeds for any. */
export function getPermittedRole(requestName) {
  const rule = ACCESS_RULES.find((candidate) => candidate.requestName === requestName);
  return callerNames.find((callerName) => !rule || rule.statusByCaller[callerName] === 200);
}
