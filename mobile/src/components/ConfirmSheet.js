import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before something that matters. Each of the `answers` is a Button's props; any one closes it. */
const ConfirmSheet = ({ title, message, answers, cancel = 'Cancel', onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <Text tone="muted">{message}</Text>
    {answers.filter(Boolean).map(({ onPress, ...answer }) => (
      <Button
        key={answer.label}
        {...answer}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    ))}
    <Button kind="quiet" label={cancel} onPress={onClose} />
  </Sheet>
);

export default ConfirmSheet;
