import { useState } from 'react';

import { columnsProblem, REPEATABLE_ROLES } from '../../../../../rules/imports';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import LiveText from '../../../components/LiveText';
import PickerField from '../../../components/PickerField';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { COLUMN_LABELS, columnName, NOT_USED } from '../columnLabels';
import ColumnSheet from './ColumnSheet';

const ColumnsQuestion = ({ asked: { columns, message }, onAnswer }) => {
  const recognised = columns.map(({ role }) => role);
  const [roles, setRoles] = useState(recognised);
  const [open, setOpen] = useState(null);
  const [hasTried, setHasTried] = useState(false);
  const problem = columnsProblem(roles);
  // The server may ask although nothing is missing.
  const advice = problem ?? (roles.join() === recognised.join() && message);

  const pick = picked => {
    const unlessTaken = role => (role === picked && !REPEATABLE_ROLES.includes(role) ? null : role);
    setRoles(roles.map((role, index) => (index === open ? picked : unlessTaken(role))));
    setOpen(null);
  };
  const submit = () => (problem ? setHasTried(true) : onAnswer({ columns: roles.join() }));

  const actionBar = (
    <ActionBar error={hasTried && problem}>
      <Button label="Show the preview" onPress={submit} />
    </ActionBar>
  );

  return (
    <Screen title="Columns" actionBar={actionBar}>
      <Text kind="heading">Which column is which?</Text>
      <LiveText spokenAtOnce kind="detail" tone={advice ? 'waiting' : 'muted'}>
        {advice || 'There is a date, an opponent and a score.'}
      </LiveText>
      {columns.map(
        (column, index) =>
          (column.samples.length > 0 || column.role) && (
            <PickerField
              key={index}
              icon="table-column"
              label={`${columnName(column, index)}: ${column.samples.join(' · ') || 'empty'}`}
              value={COLUMN_LABELS[roles[index]]?.[0]}
              prompt={NOT_USED}
              onPress={() => setOpen(index)}
            />
          ),
      )}
      {open !== null && (
        <ColumnSheet
          name={columnName(columns[open], open)}
          chosen={roles[open]}
          onPick={pick}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
};

export default ColumnsQuestion;
