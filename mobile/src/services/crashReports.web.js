// The browser build sends no crash reports: its page may talk to its own server only.
// React already writes a crash to the console, and the browser a failed request.
export const reportCrash = () => {};

export const noteFailedRequest = () => {};
