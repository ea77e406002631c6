import { spawnSync } from 'node:child_process';

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a command with inherited stdio, and exits with its status if it fails. */
export function runCommand(command, args, options) {
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', ...options });
  if (error) exitWithError(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}
