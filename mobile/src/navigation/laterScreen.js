import { useEffect, useState } from 'react';

import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import Sheet from '../components/Sheet';
import { useLaterPart } from './loadLaterPart';

// A shorter wait passes without a word, which would only flash.
const SILENT_MS = 400;

const Waiting = ({ as: Frame, ...frame }) => {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLong(true), SILENT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLong) return null;
  return (
    <Frame title="Loading…" {...frame}>
      <EmptyState
        icon="cloud-download-outline"
        title="Fetching the rest of the app"
        message="It needs a signal, and opens by itself."
      />
    </Frame>
  );
};

const later = (name, frameFor) =>
  function Later(props) {
    const Loaded = useLaterPart()?.[name];
    return Loaded ? <Loaded {...props} /> : <Waiting {...frameFor(props)} />;
  };

/** Stands for the screen that laterPart.js exports by this name. A `root` one has no way back. */
export const laterScreen = (name, { root } = {}) => later(name, () => ({ as: Screen, root }));

export const laterSheet = name => later(name, ({ onClose }) => ({ as: Sheet, onClose }));
