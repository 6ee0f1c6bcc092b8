import { useCallback, useRef, useState } from "react";

import { showToast } from "./toast";
import { useAccount } from "./useAccount";
import { useErrorMessage } from "./useErrorMessage";
import { runCommand, runServerCommand, type CommandContext, type ServerContext } from "../services/context";

/** Resolves with `{ result }`, or with null after it has shown the error. */
type Outcome<Result> = Promise<{ result: Result } | null>;

function useFailureToast(): <Result>(promise: Promise<Result>) => Outcome<Result> {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    async (promise) => {
      try {
        return { result: await promise };
      } catch (error) {
        showToast("error", getErrorMessage(error));
        return null;
      }
    },
    [getErrorMessage],
  );
}

/** Binds a command of the outbox to the account. The result is stable while `command` is. */
export function useCommand<Parameters extends unknown[], Result>(
  command: (context: CommandContext, ...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Outcome<Result> {
  const account = useAccount();
  const reportFailure = useFailureToast();
  return useCallback(
    (...parameters) => reportFailure(runCommand(account, (context) => command(context, ...parameters))),
    [account, command, reportFailure],
  );
}

export interface AsyncAction<Parameters extends unknown[], Result> {
  /** A call while an earlier one is running does nothing, so a double tap acts once. */
  run: (...parameters: Parameters) => Outcome<Result>;
  isRunning: boolean;
}

export function useAsyncAction<Parameters extends unknown[], Result>(
  action: (...parameters: Parameters) => Promise<Result>,
): AsyncAction<Parameters, Result> {
  const reportFailure = useFailureToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters: Parameters): Outcome<Result> {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    const outcome = await reportFailure(action(...parameters));
    isRunningRef.current = false;
    setIsRunning(false);
    return outcome;
  }

  return { run: runAction, isRunning };
}

/** Binds a command that needs a connection to the account. */
export function useServerCommand<Parameters extends unknown[], Result>(
  command: (context: ServerContext, ...parameters: Parameters) => Promise<Result>,
): AsyncAction<Parameters, Result> {
  const account = useAccount();
  return useAsyncAction((...parameters: Parameters) =>
    runServerCommand(account, (context) => command(context, ...parameters)),
  );
}
