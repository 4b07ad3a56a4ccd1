import { fold } from '../../../../rules/text';

const wordsOf = name =>
  name
    .split(/[\s.,]+/)
    .map(fold)
    .filter(word => word.length > 1);

/** True for names that share a word, as Tom Reed and T. Reed do. */
export const areAlike = (name, other) => {
  const words = wordsOf(name);
  return wordsOf(other).some(word => words.includes(word));
};
