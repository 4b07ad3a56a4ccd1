import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { cardStyle } from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { selectHistory } from '../../../data/history/historySlice';
import {
  emailOfferDismissed,
  selectEmailOfferDismissed,
  selectProfile,
} from '../../../data/session/sessionSlice';
import { selectQuestions } from '../../../data/timeline/questions';
import { spacing } from '../../../theme';

// A profile that release 0.1.0 stored does not say either way, until it is next fetched.
const selectIsDue = state =>
  selectProfile(state)?.email_confirmed === false &&
  selectHistory(state).length > 0 &&
  !selectEmailOfferDismissed(state) &&
  selectQuestions(state).length === 0;

/** Offers to confirm the address once there is a first match, while nothing else asks for an answer. */
const ConfirmEmailOffer = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  if (!useSelector(selectIsDue)) return null;
  return (
    <View style={[cardStyle, styles.offer]}>
      <Row
        icon="email-check-outline"
        title="Confirm your e-mail"
        subtitle="To be reminded of new results"
        style={styles.row}
        onPress={() => navigation.navigate('ConfirmEmail')}
      />
      <IconButton
        icon="close"
        tone="muted"
        label="Hide this offer"
        onPress={() => dispatch(emailOfferDismissed())}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingLeft: spacing[12],
    paddingRight: 0,
  },
  row: { flex: 1 },
});

export default ConfirmEmailOffer;
