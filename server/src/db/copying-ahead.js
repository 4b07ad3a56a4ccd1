// SQLite's own checkpoint runs inside a commit, on the thread that serves, and syncing a full log's
// scattered pages there stops every request for a third of a second.

const MIN_PAGES = 500;

/**
 * Returns the function to call after commits. It has `thread` copy the log into the file as it
 * grows. The last pages before `checkpointPages` are left to SQLite, since the log starts again only
 * after a checkpoint that no commit overtakes.
 */
export const copyingAhead = ({ execute }, thread, checkpointPages) => {
  let isCopying = false;

  const copy = async () => {
    const [{ log, checkpointed }] = execute({ sql: 'pragma wal_checkpoint(noop)' }).rows;
    const room = checkpointPages - log;
    // Each copy halves the room: few syncs compete with the commits', and little is left at the end.
    if (room <= 0 || log - checkpointed < Math.max(MIN_PAGES, room)) return;
    const connection = await thread.acquireConnection();
    await connection
      .executeQuery({ sql: 'pragma wal_checkpoint(passive)' })
      .finally(() => thread.releaseConnection(connection));
  };

  return async () => {
    if (isCopying) return;
    isCopying = true;
    // The pages are safe in the log, and a later checkpoint tries again.
    await copy().catch(() => {});
    isCopying = false;
  };
};
