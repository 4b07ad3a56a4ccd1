import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useRemote } from '../../../data/requests/useRemote';
import { loadContact } from '../feedbackThunks';

const ContactCard = () => {
  const { data: contact } = useRemote(loadContact, null);
  if (!contact) return null;
  return (
    <Card title="Who runs this server">
      <Text selectable>{contact}</Text>
    </Card>
  );
};

export default ContactCard;
