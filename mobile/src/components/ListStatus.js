import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Button from './Button';
import Spinner from './Spinner';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The foot of a list that comes from the server: a spinner, a way to retry, or a `note`. */
const ListStatus = ({ remote: { loading, failed, reload } = {}, note }) => {
  const message = failed ? "Couldn't load this." : note;
  useAnnouncement(!loading && message);
  if (!loading && !message) return null;
  return (
    <View style={styles.status}>
      {loading ? (
        <Spinner />
      ) : (
        <Text kind="detail" tone="muted" align="center">
          {message}
        </Text>
      )}
      {failed && <Button kind="link" label="Try again" onPress={reload} />}
    </View>
  );
};

const styles = StyleSheet.create({ status: { paddingVertical: spacing[16] } });

export default ListStatus;
