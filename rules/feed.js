/** The longest that the server holds a request for news. Many proxies give up at 30 seconds. */
export const MAX_WAIT_SECONDS = 25;
