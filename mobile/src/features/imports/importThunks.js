import { filtersCleared } from '../../data/filters/filtersSlice';
import { findOut } from '../../data/requests/findOut';
import { syncHistory } from '../../data/sync/historySync';
import { thunk } from '../../utils/thunk';

export const loadImports = thunk(
  'imports/load',
  async (_, { api }) => (await api.imports.list()).imports,
);

export const previewFile = thunk('imports/preview', ({ file, answers }, { api }) =>
  api.imports.send(file.bytes, { ...answers, dry_run: true }),
);

/** Where no reply says how `write` ended, the list of imports can. */
const changeImport = async (tools, id, write, isDone) => {
  let listed;
  const result = await findOut(tools, write, {
    refresh: async () => {
      listed = (await tools.dispatch(loadImports()).unwrap()).find(each => each.id === id);
    },
    selectDone: () => listed && isDone(listed) && listed,
  });
  tools.dispatch(syncHistory());
  return result;
};

/** `venues` holds the player's choice for a file's venue, by its key: null keeps it as written. */
export const importFile = thunk(
  'imports/import',
  async ({ file, answers, venues, fallback }, tools) => {
    const choices = Object.entries(venues).map(([key, venue]) => `${key}:${venue?.id ?? ''}`);
    const params = { ...answers, id: file.id, venues: choices.join(), venue_id: fallback?.id };
    const write = () => tools.api.imports.send(file.bytes, params);
    const { id, added } = await changeImport(tools, file.id, write, Boolean);
    tools.dispatch(filtersCleared());
    return { id, added };
  },
);

export const undoImport = thunk('imports/undo', (id, tools) =>
  changeImport(
    tools,
    id,
    () => tools.api.imports.undo(id),
    ({ removable }) => removable === 0,
  ),
);
