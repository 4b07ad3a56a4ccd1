import Text from '../../../components/Text';

/** Each difference between two results, before and after. */
const Changes = ({ changes, verb }) =>
  changes.map(({ label, from, to }) => (
    <Text key={label} kind="detail" tone="muted">
      {`${label} was ${from}. `}
      <Text kind="label" tone="accent">
        {`${verb}: ${to}.`}
      </Text>
    </Text>
  ));

export default Changes;
