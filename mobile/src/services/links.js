export const LINKING = { enabled: false, prefixes: [] };

export const openedAt = () => '';
