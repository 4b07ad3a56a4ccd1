import { domainToUnicode } from 'node:url';

import * as fields from '../../../rules/fields.js';

/**
 * The one spelling by which an address is stored and compared. A browser's e-mail field rewrites
 * "bücher.example" as "xn--bcher-kva.example", and a phone's keyboard does not.
 */
export const canonicalEmail = address =>
  fields.email.cast(address).replace(/(?<=@)[^@]+$/, domain => domainToUnicode(domain) || domain);
