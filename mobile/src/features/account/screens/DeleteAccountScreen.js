import { useState } from 'react';
import { useSelector } from 'react-redux';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListStatus from '../../../components/ListStatus';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { loadAccountSummary } from '../../../data/account/accountThunks';
import { selectUnsentCount } from '../../../data/outbox/outboxSlice';
import { useRemote } from '../../../data/requests/useRemote';
import { unsentCount } from '../../../utils/words';
import ConfirmDeletion from '../components/ConfirmDeletion';
import DeletionSummary from '../components/DeletionSummary';
import ExportRows from '../components/ExportRows';

const DeleteAccountScreen = () => {
  const unsent = useSelector(selectUnsentCount);
  const remote = useRemote(loadAccountSummary, unsent);
  const [confirming, setConfirming] = useState(false);

  return (
    <Screen
      title="Delete account"
      actionBar={
        <ActionBar sentence={remote.offline && 'Deleting your account needs a connection.'}>
          <Button
            kind="danger"
            label="Delete my account"
            disabled={remote.offline || !remote.data}
            onPress={() => setConfirming(true)}
          />
        </ActionBar>
      }
    >
      {unsent > 0 && (
        <Notice
          title={unsentCount(unsent)}
          message="What has not been sent is erased with your account. An export from this phone includes it."
        />
      )}
      <Card title="Take your record first">
        <ExportRows />
      </Card>
      {remote.data && <DeletionSummary summary={remote.data} />}
      <ListStatus remote={remote} />
      {confirming && <ConfirmDeletion onClose={() => setConfirming(false)} />}
    </Screen>
  );
};

export default DeleteAccountScreen;
