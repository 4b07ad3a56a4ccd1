// The codes that are mailed, to reset a password or to confirm an address.

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;
