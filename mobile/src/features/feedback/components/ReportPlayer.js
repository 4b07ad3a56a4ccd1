import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';

const ReportPlayer = ({ player: { id, display_name: name } }) => {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      label={`Report ${name}`}
      onPress={() => navigation.navigate('Feedback', { player_id: id, name })}
    />
  );
};

export default ReportPlayer;
