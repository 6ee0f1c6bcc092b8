import type { Command } from "commander";

import type { CommandEnvironment } from "./environment";

export function registerBackupCommands(_program: Command, _environment: CommandEnvironment): void {}
