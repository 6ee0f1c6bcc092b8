import { randomUUID } from "node:crypto";

import { createContext, runCommand } from "../../apps/mobile/src/services/context";
import { createAppRuntime } from "../../apps/mobile/src/services/runtime";
import { closeAccount } from "../../apps/mobile/src/services/session/accounts";
import { signOut } from "../../apps/mobile/src/services/session/ending";
import { restoreSession, signIn } from "../../apps/mobile/src/services/session/starting";
import { findSelectedAccount } from "../../apps/mobile/src/stores/sessionStore";
import { synchronizeAccount } from "../../apps/mobile/src/sync/synchronize";
import { createFakeAdapters } from "../../dev/fakes/device/adapters";
import { createFakeSqlite } from "../../dev/fakes/device/sqlite";
import { createFakeHttpTransport } from "../../dev/fakes/httpTransport";
import { TEST_PASSWORD } from "../../dev/logins";

/** A phone's hardware: its adapters, and its connection to the in-memory API. It shares the server's clock. */
export function createHardware({ server }, { languageCode = "en" } = {}) {
  const transport = createFakeHttpTransport(server.app);
  const systemOptions = {
    serverUrl: server.config.PUBLIC_URL,
    getCurrentTime: server.clock.getCurrentTime,
    generateId: () => randomUUID(),
    languageCode,
  };
  const adapters = { ...createFakeAdapters(transport.adapter, systemOptions), sqlite: createFakeSqlite() };

  function setAirplaneMode(isOn) {
    transport.setFaultSelector(isOn ? () => ({ type: "unreachable" }) : null);
    adapters.network.setConnected(!isOn);
  }

  return { adapters, transport, setAirplaneMode };
}

/** The app's services without screens or timers, signed in as `member` and synced. It syncs only when told to. */
export async function createDevice(company, member) {
  const hardware = createHardware(company);
  const device = {
    ...hardware,
    runtime: await createAppRuntime(hardware.adapters),
    getAccount: () => findSelectedAccount(device.runtime.sessionStore.getState()),
    getState: () => device.getAccount().store.getState(),
    synchronize: () => synchronizeAccount(device.getAccount()),
    runQuery: (query, ...parameters) => query(createContext(device.getAccount()), ...parameters),
    runCommand: (command, ...parameters) =>
      runCommand(device.getAccount(), (context) => command(context, ...parameters)),

    async signIn({ email }) {
      await signIn(device.runtime, { serverUrl: company.server.config.PUBLIC_URL, email, password: TEST_PASSWORD });
      await device.synchronize();
    },

    signOut: () => signOut(device.runtime),

    /** Resolves with the session state once a session change that a request started has finished. */
    async getSessionState() {
      await device.runtime.sessionMutex.waitForUnlock();
      return device.runtime.sessionStore.getState();
    },

    /** Keeps only what is stored: the databases, the keychain and the files. */
    async restartApp() {
      await Promise.all(device.runtime.sessionStore.getState().accounts.map(closeAccount));
      device.runtime = await createAppRuntime(hardware.adapters);
      await restoreSession(device.runtime);
    },
  };
  await device.signIn(member);
  return device;
}
