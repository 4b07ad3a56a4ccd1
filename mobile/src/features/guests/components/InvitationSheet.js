import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';

/** An invitation that the device would not share by itself. */
const InvitationSheet = ({ message, onShare, onClose }) => (
  <Sheet title="Your invitation is ready" onClose={onClose}>
    <Text kind="detail" tone="muted">
      Share it, or copy this into a message:
    </Text>
    <Text selectable>{message}</Text>
    <Button
      label="Share invitation"
      onPress={() => {
        onClose();
        onShare(message);
      }}
    />
  </Sheet>
);

export default InvitationSheet;
