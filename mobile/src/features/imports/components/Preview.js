import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import LiveText from '../../../components/LiveText';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { SAFE_TO_REPEAT } from '../../../data/requests/failureText';
import { useSaving } from '../../../data/requests/useSaving';
import { useLargeText } from '../../../theme/useLargeText';
import { countOf, formatNumber, joinDetails, listOf, matchCount } from '../../../utils/words';
import { importFile } from '../importThunks';
import { summarise } from '../summary';
import FileRow from './FileRow';
import HowItWasRead from './HowItWasRead';
import RowsSheet from './RowsSheet';

const TITLES = {
  new: 'To add',
  problem: 'Problems',
  duplicate: 'Already recorded',
  skipped: 'Skipped',
};

const LEFT_OUT = {
  problem: count => `${countOf(count, 'row')} with a problem`,
  duplicate: count => `${matchCount(count)} already in your record`,
  skipped: count => `${countOf(count, 'row')} skipped`,
};

/** What an import would do. */
const Preview = ({ request, preview, onChange, onDone }) => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const { save, saving, unknown } = useSaving();
  const [listed, setListed] = useState(null);
  const summary = useMemo(() => summarise(preview), [preview]);
  const { rows, outcomes, span } = summary;
  const count = rows.new.length;
  const leftOut = Object.keys(LEFT_OUT).filter(state => rows[state].length > 0);
  const unread = preview.unread_sheets;

  const firstRows = rows.new.slice(0, useLargeText() ? 1 : 3);
  const hasMore = count > firstRows.length;

  const actionBar = count > 0 && (
    <ActionBar
      error={unknown && SAFE_TO_REPEAT}
      sentence="Nobody is alerted, and you can undo this later."
    >
      <Button
        label={`Import ${matchCount(count)}`}
        busy={Boolean(saving)}
        disabled={offline}
        onPress={() => save(async () => onDone(await dispatch(importFile(request)).unwrap()))}
      />
    </ActionBar>
  );

  return (
    <Screen title="Preview" actionBar={actionBar}>
      <Card>
        <LiveText spokenAtOnce kind="headline">
          {count > 0 ? `${matchCount(count)} to add` : 'Nothing to add'}
        </LiveText>
        {count > 0 && (
          <Row
            title={joinDetails(
              countOf(outcomes.win, 'win'),
              countOf(outcomes.loss, 'loss', 'losses'),
              outcomes.draw > 0 && countOf(outcomes.draw, 'draw'),
            )}
            subtitle={span}
          />
        )}
        {leftOut.map(state => (
          <Row
            key={state}
            title={LEFT_OUT[state](rows[state].length)}
            subtitle={state === 'problem' && 'Left out. See why, and what to do.'}
            tone={state === 'problem' ? 'danger' : undefined}
            end="chevron-right"
            onPress={() => setListed(state)}
          />
        ))}
        {unread.length > 0 && (
          <Text kind="detail" tone="waiting">
            Not read, since no columns of results were recognised there:{' '}
            {listOf(unread.map(name => `sheet "${name}"`))}.
          </Text>
        )}
      </Card>
      {count > 0 && (
        <Card title="As understood">
          {firstRows.map((row, index) => (
            <FileRow key={index} row={row} />
          ))}
          {hasMore && (
            <Button
              kind="link"
              label={`See all ${formatNumber(count)}`}
              onPress={() => setListed('new')}
            />
          )}
        </Card>
      )}
      <HowItWasRead
        preview={preview}
        summary={summary}
        request={request}
        disabled={Boolean(saving)}
        onChange={onChange}
      />
      {listed && (
        <RowsSheet title={TITLES[listed]} rows={rows[listed]} onClose={() => setListed(null)} />
      )}
    </Screen>
  );
};

export default Preview;
