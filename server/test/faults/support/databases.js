import { after, before, describe, test } from 'node:test';

import { startPostgres } from '../../support/postgres.js';

/** A throwaway PostgreSQL cluster for a `describe`. The object fills in before its first test. */
export const useCluster = () => {
  const cluster = {};
  before(async () => Object.assign(cluster, await startPostgres()));
  after(() => cluster.stop());
  return cluster;
};

/** Runs `body(t, clusterUrl)` as two tests, side by side. */
export const onBothDatabases = (title, body) =>
  describe(title, { concurrency: 2 }, () => {
    const cluster = useCluster();
    test('on SQLite', t => body(t, ''));
    test('on PostgreSQL', t => body(t, cluster.url));
  });
