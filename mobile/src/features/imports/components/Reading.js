import Button from '../../../components/Button';
import LiveText from '../../../components/LiveText';
import Screen from '../../../components/Screen';
import Spinner from '../../../components/Spinner';

const Reading = ({ file, onCancel }) => (
  <Screen title="Import" subtitle={file.name}>
    <Spinner />
    <LiveText spokenAtOnce tone="muted" align="center">
      Reading the file. Nothing is added yet.
    </LiveText>
    <Button kind="quiet" label="Cancel" onPress={onCancel} />
  </Screen>
);

export default Reading;
