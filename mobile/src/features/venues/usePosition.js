import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { locate } from '../../services/location';

// About 100 m: enough to sort by, and no more than the server needs to know.
const roughly = position =>
  position && { lat: Number(position.lat.toFixed(3)), lng: Number(position.lng.toFixed(3)) };

/** Where the player is, for sorting venues. Only `askForPosition` ever prompts. */
export const usePosition = () => {
  const [position, setPosition] = useState(null);
  const [locating, setLocating] = useState('unasked');

  // On every visit, since the player may have travelled since the last.
  useFocusEffect(
    useCallback(() => {
      locate({ ask: false }).then(found => setPosition(roughly(found)));
    }, []),
  );

  const askForPosition = async () => {
    setLocating('asking');
    setPosition(roughly(await locate({ ask: true })));
    setLocating('asked');
  };

  return { position, locating, askForPosition };
};
