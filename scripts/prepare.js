// npm runs this after installing a checkout, and before packing one. It builds the browser app.
//
// For `npm install --global git+URL`, npm is meant to install the build tools in a temporary clone.
// It passes --global on by mistake, so it installs none, and links the clone where the package is
// about to go. Both are put right here. package.json bundles one small dependency for the same
// reason: npm then unpacks this package before the others, which that link would displace.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { _PACOTE_NO_PREPARE_: isGitClone, npm_config_global, npm_package_name } = process.env;

const npm = command => execSync(`npm --global=false --prefix=. ${command}`, { stdio: 'inherit' });

if (isGitClone && npm_config_global === 'true') {
  const target = join(String(execSync('npm root')).trim(), npm_package_name);
  if (existsSync(target) && realpathSync(target) === realpathSync('.')) {
    unlinkSync(target);
    mkdirSync(target);
  }
  // Building the app needs no compiled SQLite.
  npm('ci --include=dev --ignore-scripts');
}

npm('run build:web --workspace mobile');
