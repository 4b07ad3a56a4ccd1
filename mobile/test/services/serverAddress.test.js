import { execFileSync } from 'node:child_process';
import path from 'node:path';

const MOBILE = path.join(__dirname, '../..');

// In a process of its own, as the app's Babel settings see it, since Jest's leave the address open.
const BUILD_AND_PRINT = `
  const { code } = require('@babel/core').transformFileSync('src/services/serverAddress.js');
  delete process.env.SQUASH_SERVER_URL;
  const built = {};
  new Function('exports', code)(built);
  console.log(JSON.stringify(built));
`;

const build = (BABEL_ENV, SQUASH_SERVER_URL) =>
  JSON.parse(
    execFileSync(process.execPath, ['-e', BUILD_AND_PRINT], {
      cwd: MOBILE,
      env: { ...process.env, BABEL_ENV, SQUASH_SERVER_URL },
      stdio: 'pipe',
    }),
  );

test('a release has its address built in', () => {
  expect(build('production', 'https://squash.example/')).toEqual({
    SERVER_URL: 'https://squash.example',
    APP_URL: 'https://squash.example/app/',
  });
});

test.each([undefined, 'http://squash.example', 'https://'])(
  'a release does not build with the address %s',
  address => {
    expect(() => build('production', address)).toThrow('A release needs SQUASH_SERVER_URL');
  },
);

test('a debug build falls back to the development machine', () => {
  expect(build('development', undefined).SERVER_URL).toBe('http://localhost:3000');
});
