import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { resumeSession } from '../data/account/accountThunks';
import SessionGate from '../features/account/components/SessionGate';
import { createStore } from '.';

/** Shows its children once what the phone has stored is back. That needs no network. */
const StoreGate = ({ children }) => {
  const [{ store, resumed, error }, setOutcome] = useState({});

  useEffect(() => {
    const open = async () => {
      const { store: created, opened } = createStore();
      await opened;
      return { store: created, resumed: await created.dispatch(resumeSession()).unwrap() };
    };
    open().then(setOutcome, failure => setOutcome({ error: failure }));
  }, []);

  // The boundary above offers another try.
  if (error) throw error;
  if (!store) return null;
  return (
    <Provider store={store}>
      <SessionGate resumed={resumed}>{children}</SessionGate>
    </Provider>
  );
};

export default StoreGate;
