import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { requestEmailCode } from '../../../data/account/credentialThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { selectProfile } from '../../../data/session/sessionSlice';
import EmailCodeForm from '../components/EmailCodeForm';
import SendCodeButton from '../components/SendCodeButton';
import { useCodeRequests } from '../useCodeRequests';

const selectConfirmed = state => Boolean(selectProfile(state)?.email_confirmed);

const ConfirmEmailScreen = ({ navigation }) => {
  const { ask, requests } = useCodeRequests();
  const { email, email_confirmed } = useSelector(selectProfile);
  const { save, saving } = useSaving();

  const sendCode = () => save(() => ask(requestEmailCode()));

  if (email_confirmed && requests === 0) {
    return (
      <Screen title="Confirm e-mail">
        <Notice tone="good" message={`${email} is confirmed.`} />
      </Screen>
    );
  }
  return (
    <Screen title="Confirm e-mail">
      {requests > 0 ? (
        <EmailCodeForm
          email={email}
          requests={requests}
          label="Confirm"
          selectDone={selectConfirmed}
          doneText="Your e-mail is confirmed."
        />
      ) : (
        <>
          <Card title="Your address">
            <Text kind="strong">{email}</Text>
          </Card>
          <Text tone="muted">
            Once it is confirmed, you can get a reminder there when a result waits for your answer.
            Reminders hold no names or scores, and one tap stops them.
          </Text>
        </>
      )}
      <SendCodeButton again={requests > 0} busy={Boolean(saving)} onPress={sendCode} />
      <Button
        kind="quiet"
        label="Use another address"
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </Screen>
  );
};

export default ConfirmEmailScreen;
