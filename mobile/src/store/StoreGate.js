import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { resumeSession } from '../data/account/accountThunks';
import { createStore } from '.';

/** Shows its children once what the phone has stored is back. That needs no network. */
const StoreGate = ({ children }) => {
  const [{ store, error }, setOutcome] = useState({});

  useEffect(() => {
    const open = async () => {
      const { store: created, opened } = createStore();
      await opened;
      await created.dispatch(resumeSession()).unwrap();
      return { store: created };
    };
    open().then(setOutcome, failure => setOutcome({ error: failure }));
  }, []);

  // A keychain that cannot be read is no reason to sign out: the boundary offers another try.
  if (error) throw error;
  return store ? <Provider store={store}>{children}</Provider> : null;
};

export default StoreGate;
