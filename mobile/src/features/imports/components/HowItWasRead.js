import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { formatNumber, joinDetails, listOf, matchCount } from '../../../utils/words';
import { columnName } from '../columnLabels';
import { venueFor } from '../summary';
import { ORDER_LABELS } from './DateOrderQuestion';

const venuesText = ({ places, withoutVenue }, choices) => {
  const listed = places.filter(place => venueFor(place, choices)).length;
  const unlisted = places.length - listed;
  return joinDetails(
    listed > 0 && `${formatNumber(listed)} from the shared list`,
    unlisted > 0 && `${formatNumber(unlisted)} kept as written`,
    withoutVenue > 0 &&
      `${matchCount(withoutVenue)} ${choices.fallback ? `put at ${choices.fallback.name}` : 'with no venue'}`,
  );
};

/** Everything that was settled about the file, each a tap away from being changed. */
const HowItWasRead = ({ preview, summary, request, disabled, onChange }) => {
  const used = preview.columns.flatMap((column, index) =>
    column.role ? columnName(column, index) : [],
  );
  const settings = [
    ['me', 'Your name', listOf(preview.me)],
    ['date_order', 'Dates', ORDER_LABELS[preview.date_order]],
    ['venues', 'Venues', venuesText(summary, request)],
    ['columns', 'Columns', used.join(', ')],
    ['file', 'Choose another file', request.file.name],
  ];
  return (
    <Card title="How it was read">
      {settings
        .filter(([, , value]) => value)
        .map(([field, title, value]) => (
          <Row
            key={field}
            title={title}
            subtitle={value}
            end="chevron-right"
            disabled={disabled}
            onPress={() => onChange(field)}
          />
        ))}
    </Card>
  );
};

export default HowItWasRead;
