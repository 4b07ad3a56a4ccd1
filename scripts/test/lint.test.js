// The linter is what holds the layers and keeps the phones' engine safe, so it is tested too.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadESLint } from 'eslint';

const linter = new (await loadESLint({ useFlatConfig: true }))();

const refuses = (name, rule, filePath, code) =>
  test(`the linter refuses ${name}`, async () => {
    const [{ messages }] = await linter.lintText(`${code}\n`, { filePath });
    assert.ok(
      messages.some(({ ruleId }) => ruleId === rule),
      JSON.stringify(messages),
    );
  });

const refusesImport = (name, filePath, target) =>
  refuses(name, 'import/no-restricted-paths', filePath, `import '${target}';`);

refusesImport(
  'state that imports a screen',
  'mobile/src/data/history/example.js',
  '../../features/home/screens/HomeScreen',
);
refusesImport(
  'state that imports a flow',
  'mobile/src/data/history/example.js',
  '../sync/syncThunks',
);
refusesImport(
  'a shared component that imports state',
  'mobile/src/components/Example.js',
  '../data/session/sessionSlice',
);
refusesImport(
  "a loop between the app's features",
  'mobile/src/features/matches/example.js',
  '../home/screens/HomeScreen',
);
refusesImport(
  "a loop between the server's features",
  'server/src/features/inbox/example.js',
  '../matches/routes.js',
);
refusesImport('rules that import the server', 'rules/example.js', '../server/src/settings.js');

for (const file of ['rules/example.js', 'mobile/src/utils/example.js']) {
  refuses(`toSorted in ${file}`, 'no-restricted-properties', file, '[].toSorted();');
  refuses(`structuredClone in ${file}`, 'no-restricted-globals', file, 'structuredClone(1);');
  refuses(
    `iterator helpers in ${file}`,
    'no-restricted-syntax',
    file,
    'new Map().keys().map(String);',
  );
  refuses(`Intl.Segmenter in ${file}`, 'no-restricted-syntax', file, 'new Intl.Segmenter();');
}

refuses(
  'a colour outside the theme',
  'no-restricted-syntax',
  'mobile/src/components/Example.js',
  "export const tint = '#FFCC00';",
);
