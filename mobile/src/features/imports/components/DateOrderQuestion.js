import { DATE_ORDERS } from '../../../../../rules/imports';
import { cardStyle } from '../../../components/Card';
import LiveText from '../../../components/LiveText';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { formatDay } from '../../../utils/days';

export const ORDER_LABELS = { dmy: 'The day comes first', mdy: 'The month comes first' };

const DateOrderQuestion = ({ asked: { date_example: example, date_order }, onAnswer }) => (
  <Screen title="Dates">
    <LiveText spokenAtOnce kind="heading">{`Which day is ${example.text}?`}</LiveText>
    {DATE_ORDERS.map(order => (
      <Row
        key={order}
        title={formatDay(example[order], 'wide')}
        subtitle={ORDER_LABELS[order]}
        end={order === date_order ? 'check' : 'chevron-right'}
        style={cardStyle}
        onPress={() => onAnswer({ date_order: order })}
      />
    ))}
    <Text kind="detail" tone="muted">
      Your answer holds for every date in the file.
    </Text>
  </Screen>
);

export default DateOrderQuestion;
