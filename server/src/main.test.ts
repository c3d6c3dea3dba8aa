import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { createTestEnvironment, type TestEnvironment } from '../test/environment';
import { createJsonRequest, VALID_DRAFT } from '../test/test-app';

let environment: TestEnvironment;
let serverProcess: ChildProcess;

beforeAll(async () => {
  environment = await createTestEnvironment();
});
afterEach(() => serverProcess.kill());
afterAll(() => environment.removeFiles());

function spawnServer(command: string, args: string[], variables: Record<string, string> = {}) {
  const child = spawn(command, args, {
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      ...variables,
    },
  });
  serverProcess = child;
  return child;
}

function runStartScript(variables: Record<string, string>) {
  return spawnServer(
    'npm',
    ['start', '--silent', '--no-update-notifier', '-w', 'server'],
    variables,
  );
}

async function readServerUrl(log: Readable): Promise<string> {
  const [line] = await once(createInterface(log), 'line');
  return `http://127.0.0.1:${JSON.parse(line).port}`;
}

test('a missing variable stops start-up and is named', async () => {
  const child = runStartScript({ ...environment.variables, SMTP_USER: '' });
  const [errorText, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect(errorText).toContain('Invalid configuration:\n  SMTP_USER: is required\n');
  expect(exitCode).toBe(1);
});

test('npm start serves until npm receives SIGTERM, and then exits with 0', async () => {
  const child = runStartScript(environment.variables);
  const response = await fetch(`${await readServerUrl(child.stdout)}/health`);
  expect(await response.json()).toEqual({ status: 'ok' });

  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('the dev entry records feedback in memory without any credentials', async () => {
  const child = spawnServer(process.execPath, ['--import', 'tsx', 'dev/server/index.ts']);
  const serverUrl = await readServerUrl(child.stdout);
  await fetch(`${serverUrl}/v1/feedback`, createJsonRequest(VALID_DRAFT));
  const response = await fetch(`${serverUrl}/dev/messages`);
  expect(await response.json()).toMatchObject([{ subject: '[百人一首] 札の誤り / Card error' }]);
});
