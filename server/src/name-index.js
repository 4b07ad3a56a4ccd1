export * from './db/name-index.js';
