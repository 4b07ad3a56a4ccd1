export * from './utils/signals.js';
