import { COLUMN_ROLES } from '../../../../../rules/imports';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { COLUMN_LABELS, NOT_USED } from '../columnLabels';

const ColumnSheet = ({ name, chosen, onPick, onClose }) => (
  <Sheet title={`What is in ${name}?`} onClose={onClose}>
    {[null, ...COLUMN_ROLES].map(role => {
      const [title, hint] = COLUMN_LABELS[role] ?? [NOT_USED];
      return (
        <Row
          key={title}
          role="radio"
          aria-checked={role === chosen}
          title={title}
          subtitle={hint}
          end={role === chosen && 'check'}
          endTone="accent"
          onPress={() => onPick(role)}
        />
      );
    })}
  </Sheet>
);

export default ColumnSheet;
