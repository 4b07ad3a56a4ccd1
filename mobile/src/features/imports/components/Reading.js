import Button from '../../../components/Button';
import LiveText from '../../../components/LiveText';
import Screen from '../../../components/Screen';
import Spinner from '../../../components/Spinner';

const Reading = ({ file, onCancel }) => (
  <Screen title="Import">
    <Spinner />
    <LiveText spokenAtOnce tone="muted" align="center">
      {`Reading ${file.name}. Nothing is added yet.`}
    </LiveText>
    <Button kind="quiet" label="Cancel" onPress={onCancel} />
  </Screen>
);

export default Reading;
