import { CODE_MINUTES } from '../../../../../rules/codes';
import Notice from '../../../components/Notice';
import { loadMailStatus } from '../../../data/account/credentialThunks';
import { useRemote } from '../../../data/requests/useRemote';

const TROUBLES = {
  failing: {
    title: 'This server cannot send e-mail just now',
    message: `It keeps trying for ${CODE_MINUTES} minutes. If no code has come by then, ask for another.`,
  },
  off: {
    title: 'This server sends no e-mail',
    message: `Its codes go to whoever runs it, so ask them for yours. A code works for ${CODE_MINUTES} minutes.`,
  },
};

/** Says where to look for a code, or why none can come. `requests` counts the times it was asked. */
const CodeNotice = ({ message, requests }) => {
  const { data: status } = useRemote(loadMailStatus, requests);
  return (
    <Notice {...(TROUBLES[status] ?? { tone: 'muted', title: 'Check your e-mail', message })} />
  );
};

export default CodeNotice;
