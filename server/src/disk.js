export * from './utils/disk.js';
