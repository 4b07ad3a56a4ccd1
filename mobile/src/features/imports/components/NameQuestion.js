import { useState } from 'react';

import { filterByQuery } from '../../../../../rules/search';
import Button from '../../../components/Button';
import { cardStyle } from '../../../components/Card';
import ListStatus from '../../../components/ListStatus';
import LiveText from '../../../components/LiveText';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SearchBox from '../../../components/SearchBox';
import Text from '../../../components/Text';
import { formatNumber, matchCount } from '../../../utils/words';

const NAMES_SHOWN = 12;

/** Asked once, one tap answers it. Opened again, each tap adds or removes a spelling. */
const NameQuestion = ({ asked: { players, me = [] }, onAnswer, onColumns }) => {
  const [query, setQuery] = useState('');
  const [mine, setMine] = useState(me);
  const isMine = ({ name }) => mine.includes(name);
  const found = filterByQuery(players, query, ({ name }) => [name]);
  const shown = [...new Set([...found.filter(({ name }) => me.includes(name)), ...found])].slice(
    0,
    NAMES_SHOWN,
  );
  const more = found.length - shown.length;

  const toggle = player => {
    const names = isMine(player)
      ? mine.filter(name => name !== player.name)
      : [...mine, player.name];
    if (names.length > 0) onAnswer({ me: names });
    else setMine(names);
  };

  return (
    <Screen typed title="Your name">
      <LiveText spokenAtOnce kind="heading">
        Which of these players are you?
      </LiveText>
      <Text kind="detail" tone="muted">
        {mine.length > 0
          ? 'Tick another spelling of your name, or untick one that is not you.'
          : 'Only your own matches are imported.'}
      </Text>
      {players.length > NAMES_SHOWN && (
        <SearchBox label="Search names" value={query} onChange={setQuery} />
      )}
      {shown.map(player => (
        <Row
          key={player.name}
          role="checkbox"
          aria-checked={isMine(player)}
          initial={player.name}
          title={player.name}
          subtitle={matchCount(player.matches)}
          end={isMine(player) ? 'checkbox-marked' : 'checkbox-blank-outline'}
          endTone={isMine(player) ? 'accent' : undefined}
          style={cardStyle}
          onPress={() => toggle(player)}
        />
      ))}
      {more > 0 && <ListStatus note={`Search to find the other ${formatNumber(more)}.`} />}
      {found.length === 0 && <ListStatus note="Nobody in the file has that name." />}
      <Button kind="link" label="Not here? Check the columns" onPress={onColumns} />
    </Screen>
  );
};

export default NameQuestion;
