import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

const IN_SERVER_SCRIPT = resolve(__dirname, '../../../scripts/in-server');

/** Starts the production server on a temporary database that holds one empty conversation. */
export async function startChatServer() {
  const child = spawn(IN_SERVER_SCRIPT, ['python', '-m', 'tests.support.chat_server'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function readLine() {
    const { value, done } = await lines.next();
    if (done) throw new Error('tests.support.chat_server exited; see its output above');
    return value;
  }

  const { apiUrl, conversationId, participants } = JSON.parse(await readLine());
  return {
    apiUrl,
    conversationId,
    participants,
    /** Kills the server with SIGKILL, and resolves once a new one serves. */
    restart() {
      child.stdin.write('restart\n');
      return readLine();
    },
    stop() {
      child.stdin.end();
      return exit;
    },
  };
}
