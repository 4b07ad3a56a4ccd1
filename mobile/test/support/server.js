import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startSignal } from './signal';

const COMMAND = join(__dirname, '../../../server/bin/squash-match-record.js');

/**
 * The real server for one test file, in a process of its own since Jest cannot load it. Other
 * players reach it at `url`, and the phone under test through `signal`.
 */
export const serverForFile = () => {
  const server = {};
  let child;
  let dataDir;

  beforeAll(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'squash-app-test-'));
    child = spawn(process.execPath, [COMMAND], {
      env: { DATA_DIR: dataDir, PORT: '0', RATE_LIMITS: 'off' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [greeting] = await once(child.stdout, 'data');
    [server.url] = String(greeting).match(/http:\/\/[\d.]+:\d+/);
    server.signal = await startSignal(server.url);
    process.env.SQUASH_SERVER_URL = server.signal.url;
  });

  afterEach(() => server.signal.clear());

  afterAll(async () => {
    server.signal.close();
    child.kill();
    await once(child, 'exit');
    rmSync(dataDir, { recursive: true });
  });

  return server;
};
