import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

const QUIET_MS = 600;

const unhurried = (store, navigation) => ({
  ...store,
  subscribe: listener => {
    let timer;
    const tell = () => {
      clearTimeout(timer);
      if (navigation.isFocused()) listener();
      else timer = setTimeout(listener, QUIET_MS);
    };
    const stops = [store.subscribe(tell), navigation.addListener('focus', tell)];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  },
});

/**
 * A hidden screen hears of the store's changes once they have stopped, or when it is shown again. So
 * it takes no time from the screen in use, yet is up to date when a swipe back uncovers it.
 */
const UnhurriedWhileHidden = ({ navigation, children }) => {
  const store = useStore();
  const ownStore = useMemo(() => unhurried(store, navigation), [store, navigation]);
  return <Provider store={ownStore}>{children}</Provider>;
};

export default UnhurriedWhileHidden;
