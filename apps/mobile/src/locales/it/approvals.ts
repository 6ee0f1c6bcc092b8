import type { approvals as english } from "../en/approvals";

export const approvals: typeof english = {
  detailTitle: "Richiesta di approvazione",
  offline: "Per le approvazioni serve una connessione",
  view: {
    inbox: "Da decidere",
    own: "Le mie richieste",
    all: "Tutte",
    reassign_needed: "Da riassegnare",
  },
  empty: {
    inbox: "Nessuna richiesta da decidere",
    own: "Non hai inviato richieste",
    all: "Ancora nessuna richiesta",
    reassign_needed: "Ogni richiesta ha un approvatore",
  },
  emptyHint: "Una richiesta nasce quando un processo in bozza viene inviato in approvazione.",
  request: "Richiesta",
  step: "Fase",
  requester: "Richiedente",
  requestedAt: "Inviata il",
  reassignmentCount_one: "{{count}} richiesta è senza un approvatore idoneo.",
  reassignmentCount_other: "{{count}} richieste sono senza un approvatore idoneo.",
  history: "Cronologia delle approvazioni",
  onBehalfOf: "{{delegate}} per delega di {{delegator}}",
  decidingAsDelegate: "Decidi per delega di {{name}}. Vengono registrati entrambi i nomi.",
  noApprover: "Nessun approvatore idoneo",
  needsNewApprover:
    "Questa fase non ha un approvatore idoneo. Un amministratore o un responsabile compliance deve riassegnarla. Le approvazioni precedenti restano valide.",
  nobodyEligible:
    "Nessun altro è idoneo. Un amministratore può invitare o riattivare una persona con il ruolo di questa fase.",
  approvalLimit: "Limite di spesa: {{amount}}",
  event: {
    submitted: "Invio in approvazione",
    pending: "In attesa: {{step}}",
    approved: "Approvata: {{step}}",
    rejected: "Respinta: {{step}}",
    withdrawn: "Ritirata: {{step}}",
  },
  comment: "Commento",
  action: {
    approve: "Approva",
    reject: "Respingi",
    withdraw: "Ritira la richiesta",
    reassign: "Riassegna",
  },
  actionHint: {
    approve: "Facoltativo. Resta nella cronologia delle approvazioni.",
    reject: "Indica che cosa va corretto. Il processo torna in bozza.",
    withdraw: "Facoltativo. Il processo torna in bozza.",
  },
  actionDone: {
    approve: "Richiesta approvata",
    reject: "Richiesta respinta",
    withdraw: "Richiesta ritirata",
    reassign: "Richiesta riassegnata",
  },
  delegations: {
    title: "Deleghe",
    hint: "Sostituti durante un'assenza",
    new: "Nuova delega",
    empty: "Nessuna delega",
    emptyHint: "Un approvatore può indicare un sostituto per i giorni di assenza.",
    substituteFor: "Sostituisce {{name}}",
    period: "{{startDate}} – {{endDate}}",
    revokedAt: "Revocata il {{date}}",
    status: {
      scheduled: "Programmata",
      in_force: "In vigore",
      expired: "Conclusa",
      revoked: "Revocata",
    },
    delegate: "Sostituto",
    rules: "Ogni decisione registra entrambi i nomi e vale il limite di spesa più basso. Non è ammessa la subdelega.",
    saved: "Delega salvata",
    revoke: "Revoca",
    revokeTitle: "Revocare questa delega?",
    revokeMessage: "Le decisioni già prese da {{name}} restano valide.",
    revoked: "Delega revocata",
    noCandidates: "Nessuno può ancora sostituirti",
    noCandidatesHint: "Il sostituto è un altro amministratore, responsabile compliance o approvatore.",
    startDate: "Primo giorno",
    endDate: "Ultimo giorno",
  },
  errors: {
    self_approval_forbidden:
      "Separazione dei compiti: decide una persona diversa dal richiedente e dal responsabile del processo.",
    repeated_approval_forbidden:
      "Separazione dei compiti: {{name}} ha approvato una fase precedente. Questa va decisa da un'altra persona.",
    approval_limit_exceeded:
      "L'importo supera il limite di spesa di {{name}} (art. 6, c. 2, lett. c). Occorre alzare il limite o riassegnare la richiesta.",
    no_eligible_approver:
      "La fase {{stepNumber}} ({{stepTitle}}) non ha un approvatore idoneo. Serve una persona attiva diversa dal richiedente, dal responsabile e da chi approva le altre fasi.",
    approver_ineligible:
      "{{name}} non può decidere questa fase. Scegli una persona attiva con il ruolo richiesto, diversa dal richiedente, dal responsabile e da chi ha già approvato.",
    request_not_pending: "La richiesta è già stata decisa o ritirata.",
    rejection_comment_required: "Scrivi un commento per respingere la richiesta.",
    delegate_ineligible:
      "{{name}} non può sostituirti. Scegli un altro amministratore, responsabile compliance o approvatore attivo.",
    delegation_period_invalid: "Una delega non può iniziare nel passato né finire prima del primo giorno.",
    delegation_overlap: "Hai già un sostituto in alcuni di questi giorni. Revoca quella delega o cambia le date.",
    delegation_ended: "La delega è già terminata.",
    own_request_reassignment_forbidden:
      "Hai inviato “{{title}}” o ne sei responsabile: la richiesta va riassegnata da un altro amministratore o responsabile compliance.",
  },
  new: "Richiedi un'autorizzazione",
  changeLimit: "Modifica il limite",
  overLimitHint: "L'importo supera il limite: l'approvazione verrebbe bloccata e segnalata all'Organismo di Vigilanza.",
};
