const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// What a Turkish İ becomes in lower case.
const DOTTED_I = /i\u0307/g;

/**
 * Two names are one guest when their keys are equal: when they differ only in case, repeated
 * spaces or Unicode form. Unlike the search fold, this keeps Paul A from Paula and Jan from Ján.
 */
export const guestKey = name =>
  name
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(DOTTED_I, 'i')
    .replace(/\s+/g, ' ')
    .trim();
