import { filterByQuery } from '../../../../rules/search';

/** Those of the people whom a search for the query would find. */
export const namedLike = (people, query) =>
  filterByQuery(people, query, ({ display_name }) => [display_name]);
