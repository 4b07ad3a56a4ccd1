import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../bin/squash-match-record.js', import.meta.url));

/** Starts a script with no settings but `env`. `exited` resolves to `{ code, stdout, stderr }`. */
const launch = (script, args, env) => {
  const child = spawn(process.execPath, [script, ...args], { env });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) child[name].on('data', data => (output[name] += data));
  return { child, output, exited: once(child, 'close').then(([code]) => ({ code, ...output })) };
};

export const startCommand = (args, env) => launch(COMMAND, args, env);

/** Runs the command to its end: `{ code, stdout, stderr }`. */
export const runCommand = (args, env) => startCommand(args, env).exited;

/**
 * The command, or another script that prints its address, serving in a process of its own.
 * Returns `{ url, pid, stop }`; `stop(signal)` resolves as `runCommand` does.
 */
export const spawnServer = async (env, script = COMMAND) => {
  const { child, output, exited } = launch(script, [], env);
  const hasStarted = await Promise.race([once(child.stdout, 'data'), exited.then(() => false)]);
  if (!hasStarted) throw new Error(`The server did not start: ${output.stderr}`);
  return {
    url: /https?:\/\/[^/\s]+/.exec(output.stdout)[0],
    pid: child.pid,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
};

/** Asserts that a run of the command fails, with one line that matches `reason`. */
export const failsWith = async (running, reason) => {
  const { code, stderr } = await running;
  assert.match(stderr, /^.+\n$/);
  assert.match(stderr, reason);
  assert.equal(code, 1);
};

/** The output of a run of the command that must have succeeded. */
export const succeeds = async running => {
  const { code, stdout, stderr } = await running;
  assert.deepEqual([code, stderr], [0, '']);
  return stdout;
};
