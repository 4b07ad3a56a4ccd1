import { useEffect, useState } from 'react';

import { PAUSE_BETWEEN_MODALS_MS } from '../services/modalPause';

// Those that are showing, or have only just closed.
let inTheWay = 0;

/** Whether a modal may show yet. One that follows another straight away waits for it to go. */
export const useModalTurn = () => {
  const [turn, setTurn] = useState(() => inTheWay === 0 || PAUSE_BETWEEN_MODALS_MS === 0);
  useEffect(() => {
    inTheWay += 1;
    const timer = setTimeout(() => setTurn(true), PAUSE_BETWEEN_MODALS_MS);
    return () => {
      clearTimeout(timer);
      setTimeout(() => (inTheWay -= 1), PAUSE_BETWEEN_MODALS_MS);
    };
  }, []);
  return turn;
};
