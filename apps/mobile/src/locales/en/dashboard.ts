export const dashboard = {
  emptyTitle: "No activities yet",
  emptyWriterHint: "A process holds the activities and deadlines of one obligation or procedure.",
  createFirstProcess: "Create first process",
  createFirstActivity: "Create first activity",
  overdue: "Overdue",
  dueSoon: "Due within 7 days",
  pendingApprovals: "Pending approvals",
  openNonConformities: "Open non-conformities",
  mostUrgent: "Most urgent",
  scan: {
    title: "Scan an asset",
    hint: "Opens its record, even offline",
  },
  sync: {
    lastSynced: "Last synced {{time}}",
    failed: "Sync failed. Data as of {{time}}",
  },
  compliance: {
    title: "Obligations completed on time",
    fraction: "{{onTimeCount}} of {{dueCount}} due in the last 6 months",
    nothingDue: "Nothing was due in the last 6 months",
    monthValue: "{{month}}: {{percentage}}%",
    monthEmpty: "{{month}}: nothing due",
    omittedModules: "Not counted, because turned off: {{modules}}.",
  },
};
