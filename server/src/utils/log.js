/**
 * Returns `log(event, error?)`, which writes one JSON line. An error's message may quote an address
 * or a name, so only its kind and its stack frames are kept.
 */
export const createLog =
  (write = line => console.error(line)) =>
  (event, error) =>
    write(
      JSON.stringify({
        time: new Date(),
        event,
        error: error?.code ?? error?.name,
        stack: error?.stack
          ?.replace(error.message, '')
          .match(/(?<=^ +at ).+/gm)
          ?.slice(0, 8),
      }),
    );
