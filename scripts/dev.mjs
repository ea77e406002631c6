// Starts the API on PORT and, once it is healthy, Expo on EXPO_PORT. Either one ending stops both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { exitWithError } from './processes.mjs';

const HEALTH_POLL_INTERVAL_MS = 250;

const apiPort = process.env.PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const children = [];

function checkNodeVersion() {
  const minimumVersion = JSON.parse(readFileSync('package.json')).engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    exitWithError(`Node is ${process.versions.node}; install Node ${minimumVersion} or later`);
  }
}

async function checkPortIsFree(port, variableName) {
  const server = createServer();
  try {
    await once(server.listen(Number(port)), 'listening');
  } catch (error) {
    exitWithError(
      `Cannot listen on port ${port} (${error.code}); set ${variableName} to a free port`,
    );
  }
  await once(server.close(), 'close');
}

function stopChildren() {
  for (const child of children) child.kill();
}

function startChild(command, args, { stdin, env }) {
  const stdio = [stdin, 'inherit', 'inherit'];
  const child = spawn(command, args, { stdio, env: { ...process.env, ...env } });
  children.push(child);
  child.on('exit', (status) => {
    process.exitCode ??= status ?? 0;
    stopChildren();
  });
}

/** Resolves with false if the API process exits before it answers. */
async function waitUntilHealthy() {
  while (process.exitCode === undefined) {
    const response = await fetch(`http://127.0.0.1:${apiPort}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

checkNodeVersion();
await checkPortIsFree(apiPort, 'PORT');
await checkPortIsFree(expoPort, 'EXPO_PORT');
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

startChild('scripts/in-server', ['python', '-m', 'dev'], {
  stdin: 'ignore',
  env: { PORT: apiPort, EXPO_PORT: expoPort },
});
if (await waitUntilHealthy()) {
  // Expo prints the QR code only when it owns the terminal.
  startChild('node_modules/.bin/expo', ['start', 'mobile/dev', '--port', expoPort], {
    stdin: 'inherit',
    env: { EXPO_PUBLIC_API_PORT: apiPort },
  });
}
