import { StyleSheet } from 'react-native';

import { awaitedPlayer } from '../../../../../rules/actions';
import { alertKindOf } from '../../../../../rules/alerts';
import { rivalOf } from '../../../../../rules/matches';
import { cardStyle } from '../../../components/Card';
import Row from '../../../components/Row';
import { describeAlert } from '../../../data/alerts/alertText';
import { colors, spacing } from '../../../theme';
import { dayOfMoment, formatNearDay } from '../../../utils/days';
import { formatNumber, joinDetails } from '../../../utils/words';

const ICONS = {
  new_result: 'clipboard-check-outline',
  correction: 'swap-horizontal',
  approved: 'check-decagram',
  rejected: 'close-circle',
};

/** One row of `alertRows`. */
const AlertCard = ({ row, me, onPress }) => {
  const rows = row.batch ?? [row];
  const [{ alert, match }] = rows;
  const { title, many, asks } = alertKindOf(alert);
  const unread = rows.filter(each => !each.alert.read).length;
  // An alert outlives its question, and must not go on asking it.
  const settled = asks && rows.every(each => awaitedPlayer(each.match) !== me);
  const when = formatNearDay(dayOfMoment(alert.created_at));
  const counted = count => formatNumber(count) + (row.partial ? ' or more' : '');

  const words = row.batch
    ? {
        title: `${counted(rows.length)} ${many}`,
        subtitle: `From ${rivalOf(match, me).display_name}\n${joinDetails(unread > 0 && `${counted(unread)} unread`, settled && 'No longer waiting', when)}`,
        end: row.open ? 'chevron-up' : 'chevron-down',
        'aria-expanded': row.open,
      }
    : {
        title,
        subtitle: `${describeAlert(alert, match, me)}\n${joinDetails(unread > 0 && 'Unread', settled && 'No longer waiting', when)}`,
        end: unread > 0 && 'circle-medium',
      };
  return (
    <Row
      {...words}
      icon={ICONS[alert.kind] ?? 'bell-outline'}
      tone={unread ? 'accent' : 'muted'}
      endTone={unread ? 'accent' : 'muted'}
      onPress={onPress}
      style={[cardStyle, styles.card, unread > 0 && styles.unread]}
    />
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing[8], paddingHorizontal: spacing[12], paddingVertical: spacing[12] },
  unread: { borderColor: colors.accent },
});

export default AlertCard;
