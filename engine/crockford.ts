import { withoutInvisibles } from './text';

export const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code as a person may have typed it, in canonical form: O is 0, I and L are 1. */
export const tidyCode = (text: string) =>
  withoutInvisibles(text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
