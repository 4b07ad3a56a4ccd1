/** " against Tom at Riverside in 2012", to follow a word: as much of it as applies. */
export const filterPhrase = ({ rival, venue, year }) =>
  [rival && ` against ${rival}`, venue && ` at ${venue}`, year && ` in ${year}`]
    .filter(Boolean)
    .join('');
