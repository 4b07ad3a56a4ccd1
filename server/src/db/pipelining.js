// Kysely holds each of a transaction's statements back until the one before is answered. Those that
// are sent through here go straight to its connection, in the order in which they were started.

const connections = new WeakMap();
const ended = new WeakSet();

/** `driver`, with the ends of its transactions known to `sendWithin`. */
export const trackingTransactions = driver => {
  const ending = step => connection => {
    ended.add(connection);
    return driver[step](connection);
  };
  return {
    ...driver,
    beginTransaction: (connection, settings) => {
      ended.delete(connection);
      return driver.beginTransaction(connection, settings);
    },
    commitTransaction: ending('commitTransaction'),
    rollbackTransaction: ending('rollbackTransaction'),
  };
};

export const sendWithin = (trx, query) => {
  if (!connections.has(trx)) {
    const finding = trx.getExecutor().provideConnection(connection => connection);
    connections.set(trx, finding);
  }
  return connections.get(trx).then(connection => {
    if (ended.has(connection)) throw new Error('The transaction has already ended.');
    return connection.executeQuery(query);
  });
};
