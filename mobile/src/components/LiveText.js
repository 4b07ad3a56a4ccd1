import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { announce } from '../services/announce';
import Text from './Text';

/**
 * A line of status that screen readers say when it changes, as `aria-live` would if iOS heeded it.
 * With `spokenAtOnce` they also say it when it appears. Its child is one string.
 */
const LiveText = ({ spokenAtOnce, children: words, ...props }) => {
  const focused = useIsFocused();
  const known = useRef(spokenAtOnce ? null : words);
  useEffect(() => {
    if (words && words !== known.current && focused) announce(words);
    known.current = words;
  }, [words, focused]);
  return <Text {...props}>{words}</Text>;
};

export default LiveText;
