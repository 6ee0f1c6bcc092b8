export const approvals = {
  detailTitle: "Approval request",
  offline: "Approvals need a connection",
  view: {
    inbox: "To decide",
    own: "My requests",
    all: "All",
    reassign_needed: "Reassign needed",
  },
  empty: {
    inbox: "Nothing to decide",
    own: "You have no requests",
    all: "No requests yet",
    reassign_needed: "Every request has an approver",
  },
  emptyHint: "A request starts when a draft process is submitted for approval.",
  request: "Request",
  step: "Step",
  requester: "Requested by",
  requestedAt: "Requested on",
  reassignmentCount_one: "{{count}} request needs a new approver.",
  reassignmentCount_other: "{{count}} requests need a new approver.",
  history: "Approval history",
  onBehalfOf: "{{delegate}} on behalf of {{delegator}}",
  decidingAsDelegate: "You decide on behalf of {{name}}. Both names are recorded.",
  noApprover: "No eligible approver",
  needsNewApprover:
    "This step has no eligible approver. An administrator or a compliance officer must reassign it. Earlier approvals stand.",
  nobodyEligible:
    "Nobody else is eligible. An administrator can invite or reactivate a person with the role of this step.",
  approvalLimit: "Approval limit: {{amount}}",
  event: {
    submitted: "Submitted for approval",
    pending: "Waiting: {{step}}",
    approved: "Approved: {{step}}",
    rejected: "Rejected: {{step}}",
    withdrawn: "Withdrawn: {{step}}",
  },
  comment: "Comment",
  action: {
    approve: "Approve",
    reject: "Reject",
    withdraw: "Withdraw request",
    reassign: "Reassign",
  },
  actionHint: {
    approve: "Optional. It stays in the approval history.",
    reject: "Say what must change. The process returns to draft.",
    withdraw: "Optional. The process returns to draft.",
  },
  actionDone: {
    approve: "Request approved",
    reject: "Request rejected",
    withdraw: "Request withdrawn",
    reassign: "Request reassigned",
  },
  delegations: {
    title: "Delegations",
    hint: "Substitutes during an absence",
    new: "New delegation",
    empty: "No delegations",
    emptyHint: "An approver can name a substitute for the dates of an absence.",
    substituteFor: "Substitute for {{name}}",
    period: "{{startDate}} – {{endDate}}",
    revokedAt: "Revoked on {{date}}",
    status: {
      scheduled: "Scheduled",
      in_force: "In force",
      expired: "Ended",
      revoked: "Revoked",
    },
    delegate: "Substitute",
    rules:
      "Each decision records both names, and the lower approval limit applies. A substitute cannot delegate further.",
    saved: "Delegation saved",
    revoke: "Revoke",
    revokeTitle: "Revoke this delegation?",
    revokeMessage: "Decisions that {{name}} has already made stand.",
    revoked: "Delegation revoked",
    noCandidates: "Nobody can be your substitute yet",
    noCandidatesHint: "A substitute is another administrator, compliance officer or approver.",
    startDate: "First day",
    endDate: "Last day",
  },
  errors: {
    self_approval_forbidden:
      "Segregation of duties: someone other than the requester and the process owner must decide.",
    repeated_approval_forbidden:
      "Segregation of duties: {{name}} approved an earlier step. Another person must decide this one.",
    approval_limit_exceeded:
      "The amount is above the approval limit of {{name}} (art. 6(2)(c)). The limit must be raised, or the request reassigned.",
    no_eligible_approver:
      "Step {{stepNumber}} ({{stepTitle}}) has no eligible approver. It needs an active person other than the requester, the owner and the approvers of the other steps.",
    approver_ineligible:
      "{{name}} cannot decide this step. Choose an active person with its role, other than the requester, the owner and earlier approvers.",
    request_not_pending: "This request has already been decided or withdrawn.",
    rejection_comment_required: "Write a comment to reject the request.",
    delegate_ineligible:
      "{{name}} cannot be your substitute. Choose another active administrator, compliance officer or approver.",
    delegation_period_invalid: "A delegation starts today or later, and ends on or after its first day.",
    delegation_overlap:
      "You already have a substitute on some of these days. Revoke that delegation or change the dates.",
    delegation_ended: "This delegation has already ended.",
    own_request_reassignment_forbidden:
      "You submitted or own “{{title}}”, so another compliance officer or administrator must reassign it.",
  },
  new: "Request an authorisation",
  changeLimit: "Change the limit",
  overLimitHint: "The amount is above the limit: this approval would be refused and reported to the supervisory body.",
};
