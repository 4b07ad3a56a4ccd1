import { useMemo, useState } from 'react';

import { filterByQuery } from '../../../../../rules/search';
import ListStatus from '../../../components/ListStatus';
import SearchSheet from '../../../components/SearchSheet';

import FileRow from './FileRow';

const AFTER_MENDING =
  'Correct these in the file and import it again. Rows that are already in are not added twice.';

const RowsSheet = ({ title, rows, onClose }) => {
  const [query, setQuery] = useState('');
  const opponents = useMemo(() => [...new Set(rows.map(row => row.opponent ?? ''))], [rows]);
  const found = useMemo(() => {
    const typed = query.trim();
    if (!typed) return rows;
    const named = new Set(filterByQuery(opponents, typed, name => [name]));
    return rows.filter(row => named.has(row.opponent) || row.played_on?.startsWith(typed));
  }, [rows, opponents, query]);

  const advice = rows[0].state === 'problem' && AFTER_MENDING;
  return (
    <SearchSheet
      title={title}
      searchLabel="Opponent or year"
      query={query}
      onQuery={setQuery}
      onClose={onClose}
      // A keyboard can then scroll rows that are no controls.
      tabIndex={0}
      data={found}
      keyExtractor={({ sheet, line }) => `${sheet} ${line}`}
      renderItem={({ item }) => <FileRow row={item} />}
      ListFooterComponent={<ListStatus note={found.length === 0 ? 'No row fits that.' : advice} />}
    />
  );
};

export default RowsSheet;
