import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';

/** An invitation that the device would not share by itself. */
const InvitationSheet = ({ message, onShare, onClose }) => (
  <Sheet title="Your invitation is ready" onClose={onClose}>
    <Text selectable tone="muted">
      {message}
    </Text>
    <Button label="Share invitation" onPress={onShare} />
  </Sheet>
);

export default InvitationSheet;
