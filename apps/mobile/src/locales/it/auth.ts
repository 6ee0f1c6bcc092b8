import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  tagline: "Adempimenti, approvazioni e rilievi, sempre tracciati.",
  email: "E-mail",
  password: "Password",
  showPassword: "Mostra la password",
  hidePassword: "Nascondi la password",
  signIn: "Accedi",
  signOut: "Esci",
  signOutTitle: "Vuoi uscire?",
  signOutMessage: "I dati dell'organizzazione verranno rimossi da questo dispositivo.",
  signOutPending_one:
    "{{count}} modifica non è stata inviata. Resta su questo dispositivo e verrà inviata al tuo prossimo accesso.",
  signOutPending_other:
    "{{count}} modifiche non sono state inviate. Restano su questo dispositivo e verranno inviate al tuo prossimo accesso.",
  forgotPassword: "Password dimenticata?",
  resetSent: "Se {{email}} ha un account, riceverà un link per reimpostare la password, valido per un'ora.",
  serverAddress: "Indirizzo del server",
  serverAddressHint: "Lo fornisce l'amministratore, ad esempio ottempera.example.com.",
  serverAddressInvalid: "Inserisci l'indirizzo https:// del server.",
  sessionExpired: "La sessione è terminata. Accedi di nuovo: le modifiche non inviate sono conservate.",
  deactivated: "Il tuo accesso a {{organization}} è stato disattivato.",
  unsentChanges: "Queste modifiche non sono state inviate: {{labels}}.",
  chooseOrganization: "Scegli l'organizzazione",
  switchOrganization: "Cambia organizzazione",
  firstSync: "Preparazione di {{organization}} per l'uso offline",
};
