import { careerCsv, upload } from '../../server/test/imports/files.js';
import { ok } from '../../server/test/support/players.js';
import { chooseFile } from '../support/files.js';

const ROWS = 5;

const openImport = async ({ phone, open }) => {
  await open();
  await phone.tap('Settings');
  await phone.tap(/^Import matches/);
};

export default {
  'Import a file': async scene => {
    await openImport(scene);
    await chooseFile(scene.phone, careerCsv(ROWS));
    await scene.phone.sees('5 matches to add');
    return {
      request: /^POST \/imports/,
      send: 'Import 5 matches',
      done: 'Imported 5 matches',
      timesDone: async () => (await scene.me.matches()).length / ROWS,
    };
  },

  'Undo an import': async scene => {
    await ok(upload(scene.server.url, scene.me, careerCsv(ROWS)));
    await openImport(scene);
    await scene.phone.offers('Undo this import');
    return {
      request: /^DELETE \/imports\//,
      send: 'Undo this import',
      done: 'Import undone.',
      timesDone: async () => 1 - (await scene.me.matches()).length / ROWS,
    };
  },
};
