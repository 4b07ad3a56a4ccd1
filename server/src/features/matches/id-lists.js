export * from '../../db/id-lists.js';
