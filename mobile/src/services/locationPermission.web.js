/** Whether to try for a position. In a browser, the try itself is what prompts. */
export const mayLocate = async ({ ask }) =>
  ask || (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
