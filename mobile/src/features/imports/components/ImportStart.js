import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { MAX_IMPORT_ROWS } from '../../../../../rules/imports';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { goHome } from '../../../utils/goHome';
import { formatNumber, matchCount } from '../../../utils/words';
import PastImports from './PastImports';

const endingOf = ({ added }) =>
  added > 0
    ? {
        title: `Imported ${matchCount(added)}`,
        message:
          'Your opponents came in as guests. You can merge two spellings of a name, or invite a friend to confirm your matches.',
      }
    : {
        title: 'Nothing was added',
        message: 'These matches reached your record after the preview.',
      };

/** Where a file is chosen, and where an import ends. */
const ImportStart = ({ reading, imported, onChoose, onUndone }) => {
  const navigation = useNavigation();
  const offline = useSelector(selectOffline);
  const { file, failure, canRetry, answer } = reading;

  const notice = failure && (
    <Notice
      tone="danger"
      title={`${file?.name ?? 'The file'} was not read`}
      message={failure}
      action={canRetry && { label: 'Read it again', onPress: answer }}
    />
  );

  return (
    <Screen title="Import" notice={notice}>
      {imported ? (
        <Notice tone="good" {...endingOf(imported)}>
          <Button label="See my matches" onPress={() => goHome(navigation)} />
          <Button
            kind="outline"
            label="See my guests"
            onPress={() => navigation.navigate('Guests')}
          />
        </Notice>
      ) : (
        <Card title="From a spreadsheet">
          <Text>
            Each row needs a date, an opponent and a score. You see a preview before anything is
            added.
          </Text>
          <Button label="Choose a file" disabled={offline} onPress={onChoose} />
          <Text kind="detail" tone="muted">
            CSV or Excel (.xlsx), up to {formatNumber(MAX_IMPORT_ROWS)} rows. The file itself is not
            kept.
          </Text>
        </Card>
      )}
      <PastImports onUndone={onUndone} />
      {imported && (
        <Button kind="link" label="Import another file" disabled={offline} onPress={onChoose} />
      )}
    </Screen>
  );
};

export default ImportStart;
