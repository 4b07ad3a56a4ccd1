// The second half of a double tap was aimed at what stood there before the first. So for a moment
// after a tap nothing can be tapped at that spot, while the rest of the screen answers at once.

const DOUBLE_TAP_MS = 400;

/** How far a thumb strays between the two halves. */
export const DOUBLE_TAP_REACH = 32;

const shieldListeners = new Set();
const pressListeners = new Set();
let lastTap = null;
let shieldedSpot = null;
let timer;

const shield = spot => {
  shieldedSpot = spot;
  shieldListeners.forEach(listener => listener());
};

export const getShieldedSpot = () => shieldedSpot;

const watching = listeners => listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const watchShieldedSpot = watching(shieldListeners);

/** The listener hears of each press that counts, just before it acts. */
export const watchPresses = watching(pressListeners);

// A key or a screen reader presses without a place. The time is the touch's own, since a busy app
// hears of it late.
const tapOf = event => {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x || y ? { x, y, at: timestamp ?? timeStamp } : null;
};

const isSecondHalf = ({ x, y, at }) =>
  lastTap !== null &&
  at - lastTap.at < DOUBLE_TAP_MS &&
  Math.max(Math.abs(x - lastTap.x), Math.abs(y - lastTap.y)) < DOUBLE_TAP_REACH;

/** Makes a press handler act once on a double tap. A `repeatable` one, as a stepper is, counts both. */
export const guardPress =
  (onPress, { repeatable = false } = {}) =>
  event => {
    const tap = tapOf(event);
    if (tap && isSecondHalf(tap)) return;
    lastTap = repeatable ? null : tap;
    clearTimeout(timer);
    shield(lastTap);
    if (lastTap) timer = setTimeout(() => shield(null), DOUBLE_TAP_MS);
    pressListeners.forEach(listener => listener());
    onPress();
  };
