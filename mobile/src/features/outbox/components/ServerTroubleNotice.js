import { useDispatch } from 'react-redux';

import Notice from '../../../components/Notice';
import { useSaving } from '../../../data/requests/useSaving';
import { sendOutboxNow } from '../../../data/sending/sendingThunks';

/** For a queue that the server, and not the signal, is keeping waiting. */
const ServerTroubleNotice = ({ subject }) => {
  const dispatch = useDispatch();
  const { save, saving } = useSaving({ failure: 'The server still has a problem.' });
  return (
    <Notice
      title="The server has a problem"
      message={`${subject} safe on this phone, and the app keeps trying.`}
      action={{
        label: 'Send again',
        busy: Boolean(saving),
        onPress: () => save(() => dispatch(sendOutboxNow()).unwrap()),
      }}
    />
  );
};

export default ServerTroubleNotice;
