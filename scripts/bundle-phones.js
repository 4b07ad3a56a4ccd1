// Builds the release JavaScript of both phone apps and compiles it with Hermes, which takes no phone
// SDK. It catches the imports and syntax that only a browser or Node accepts. The bytecode and its
// source map, made by the same steps as in a native build, are left in dist/phones/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE = fileURLToPath(new URL('../mobile/', import.meta.url));

const OUTPUT = join(MOBILE, '../dist/phones');

// Crash reports name these files.
const BUNDLES = { ios: 'main.jsbundle', android: 'index.android.bundle' };

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { resolve } = createRequire(MOBILE);
const inPackage = (name, path) => join(dirname(resolve(`${name}/package.json`)), path);

// These bundles are never run, so an address that cannot exist will do.
const env = { SQUASH_SERVER_URL: 'https://squash.invalid', ...process.env };

const run = (program, args) => execFileSync(program, args, { cwd: MOBILE, env, stdio: 'inherit' });

const build = (platform, folder) => {
  const bundle = join(folder, `${platform}.js`);
  const bytecode = join(OUTPUT, BUNDLES[platform]);

  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(folder, platform)}`,
  ]);
  run(inPackage('hermes-compiler', `hermesc/${HERMESC[process.platform]}`), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecode}`,
    bundle,
  ]);
  run(process.execPath, [
    inPackage('react-native', 'scripts/compose-source-maps.js'),
    `${bundle}.map`,
    `${bytecode}.map`,
    '-o',
    `${bytecode}.map`,
  ]);

  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
};

const folder = join(OUTPUT, 'work');
mkdirSync(folder, { recursive: true });
try {
  for (const platform of Object.keys(BUNDLES)) build(platform, folder);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
