import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Row from '../../../components/Row';
import { setReminders } from '../../../data/account/credentialThunks';
import { selectProfile } from '../../../data/session/sessionSlice';
import { useSetting } from '../useSetting';

const ROW = { icon: 'bell-outline', title: 'Reminders by e-mail' };

const RemindersRow = () => {
  const navigation = useNavigation();
  const { email_confirmed, reminders } = useSelector(selectProfile);
  const { choose, saving } = useSetting(setReminders, on => `Reminders are ${on ? 'on' : 'off'}.`);

  if (!email_confirmed) {
    return (
      <Row
        {...ROW}
        subtitle="Confirm your address to get them"
        end="chevron-right"
        onPress={() => navigation.navigate('ConfirmEmail')}
      />
    );
  }
  return (
    <Row
      {...ROW}
      role="switch"
      aria-checked={reminders}
      subtitle={reminders ? 'On, for results that wait unread' : 'Off'}
      end={reminders ? 'toggle-switch' : 'toggle-switch-off-outline'}
      endTone={reminders ? 'accent' : 'muted'}
      endSize={44}
      busy={saving !== null}
      onPress={() => choose(!(saving ?? reminders))}
    />
  );
};

export default RemindersRow;
