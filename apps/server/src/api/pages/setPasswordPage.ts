import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, type Language } from "@ottempera/domain";
import escapeHtml from "escape-html";

export type SetPasswordPageState =
  | { view: "form"; token: string; email: string; error?: "invalidLength" | "mismatch" }
  | { view: "saved"; serverUrl: string }
  | { view: "expired" };

const TEXT = {
  en: {
    form: "Choose your password",
    saved: "Password saved",
    expired: "This link no longer works",
    email: "E-mail",
    password: "New password",
    confirmation: "Repeat the password",
    invalidLength: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    mismatch: "The two passwords differ.",
    submit: "Save password",
    savedHint: "Open the Ottempera app and sign in. If it asks for the server address, enter:",
    expiredHint:
      "It was already used or has expired. If you have just saved a password, sign in with it. Otherwise, in the app, tap “Forgot your password?” to get a new link.",
  },
  it: {
    form: "Scegli la password",
    saved: "Password salvata",
    expired: "Questo link non è più valido",
    email: "E-mail",
    password: "Nuova password",
    confirmation: "Ripeti la password",
    invalidLength: `Usa da ${MIN_PASSWORD_LENGTH} a ${MAX_PASSWORD_LENGTH} caratteri.`,
    mismatch: "Le due password non coincidono.",
    submit: "Salva password",
    savedHint: "Apri l'app Ottempera e accedi. Se chiede l'indirizzo del server, inserisci:",
    expiredHint:
      "È già stato usato oppure è scaduto. Se hai appena salvato una password, accedi con quella. Altrimenti, nell'app tocca “Password dimenticata?” per ricevere un nuovo link.",
  },
};

const STYLE = `
  body { margin: 0; padding: 32px 16px; background: #f8fafc; color: #1e293b; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 372px; margin: auto; padding: 24px; background: #fff; border: 1px solid #e2e8f0; border-radius: 8px; }
  header { color: #1e3a5f; font-weight: 700; }
  h1 { margin: 4px 0 16px; font-size: 24px; }
  label { display: block; margin-top: 16px; font-size: 14px; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; border-radius: 10px; font-size: 16px; }
  input { margin-top: 4px; padding: 0 12px; border: 1px solid #64748b; }
  input[readonly] { border-color: #e2e8f0; background: #f8fafc; color: #475569; }
  button { margin-top: 8px; border: 0; background: #1e3a5f; color: #fff; font-weight: 600; }
  strong { overflow-wrap: anywhere; user-select: all; }
  [role="alert"] { color: #b91c1c; }`;

function renderContent(language: Language, state: SetPasswordPageState): string {
  const text = TEXT[language];
  if (state.view === "saved") {
    return `<p>${text.savedHint}</p><strong>${escapeHtml(state.serverUrl)}</strong>`;
  }
  if (state.view === "expired") {
    return `<p>${text.expiredHint}</p>`;
  }
  const attributes = `type="password" autocomplete="new-password" required minlength="${MIN_PASSWORD_LENGTH}"`;
  return `<form method="post" action="set-password">
    <input type="hidden" name="token" value="${escapeHtml(state.token)}">
    <label>${text.email}<input type="email" autocomplete="username" readonly value="${escapeHtml(state.email)}"></label>
    <label>${text.password}<input name="password" ${attributes}></label>
    <label>${text.confirmation}<input name="confirmation" ${attributes}></label>
    ${state.error ? `<p role="alert">${text[state.error]}</p>` : `<p>${text.invalidLength}</p>`}
    <button>${text.submit}</button>
  </form>`;
}

export function renderSetPasswordPage(language: Language, state: SetPasswordPageState): string {
  const title = TEXT[language][state.view];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Ottempera</title>
<style>${STYLE}</style>
<main><header>Ottempera</header><h1>${title}</h1>${renderContent(language, state)}</main>
</html>`;
}
