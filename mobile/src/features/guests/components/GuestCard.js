import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { spacing } from '../../../theme';
import { joinDetails, matchCount } from '../../../utils/words';
import InvitationNotice from './InvitationNotice';
import InviteButton from './InviteButton';
import LinkButton from './LinkButton';

/** A guest in the list. While `open`, it shows what can be done with them. */
const GuestCard = ({ guest, open, merging, onToggle, onRename, onMerge }) => {
  const offline = useSelector(selectOffline);
  const action = { disabled: offline, style: styles.action };
  return (
    <Card style={[styles.card, open && styles.open]}>
      <Row
        initial={guest.display_name}
        title={guest.display_name}
        subtitle={joinDetails(matchCount(guest.played), guest.invitation && 'Invited')}
        end={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        onPress={onToggle}
      />
      {open && (
        <>
          <Text kind="detail" tone="muted">
            {offline
              ? 'Changing a guest needs a connection.'
              : 'Invite them to join, or link them if they already have an account.'}
          </Text>
          <View style={styles.actions}>
            <InviteButton guest={guest} {...action} />
            <LinkButton label="Link" guest={guest} {...action} />
            <Button kind="outline" label="Rename" onPress={onRename} {...action} />
            {onMerge && (
              <Button kind="outline" label="Merge" busy={merging} onPress={onMerge} {...action} />
            )}
          </View>
          {guest.invitation && <InvitationNotice guest={guest} />}
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing[4], paddingBottom: spacing[4] },
  open: { paddingBottom: spacing[16] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  action: { flexGrow: 1, minWidth: '48%' },
});

export default GuestCard;
