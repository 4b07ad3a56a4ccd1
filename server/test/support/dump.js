import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const tableNames = async db =>
  (await db.introspection.getTables()).map(({ name }) => name).sort();

/** Every row of every table as JSON text, in an order that suits comparing. */
export const dumpTables = async db => {
  const dump = {};
  for (const name of await tableNames(db)) {
    const rows = await db.selectFrom(name).selectAll().execute();
    dump[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return dump;
};

/** The raw bytes of every file under a folder. */
export const dumpFiles = async dir => {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const paths = entries.filter(each => each.isFile()).map(each => join(each.parentPath, each.name));
  return (await Promise.all(paths.map(path => readFile(path, 'latin1')))).join('\n');
};
