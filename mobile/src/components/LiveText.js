import { useState } from 'react';

import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/**
 * A line of status that screen readers say when it changes, as `aria-live` would if iOS heeded it.
 * With `spokenAtOnce` they also say it when it appears. Its child is one string.
 */
const LiveText = ({ spokenAtOnce, children: words, ...props }) => {
  const [unspoken, setUnspoken] = useState(spokenAtOnce ? null : words);
  if (unspoken && words !== unspoken) setUnspoken(null);
  useAnnouncement(words !== unspoken && words);
  return <Text {...props}>{words}</Text>;
};

export default LiveText;
