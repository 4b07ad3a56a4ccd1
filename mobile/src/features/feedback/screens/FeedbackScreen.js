import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as uuid } from 'uuid';

import { FEEDBACK_CATEGORIES, feedbackSchema } from '../../../../../rules/schemas/feedback';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import FormText from '../../../components/FormText';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { sendFeedback } from '../feedbackThunks';

/** Given the id and `name` of a player or a venue, it is a report about them. */
const FeedbackScreen = ({ route: { params: { player_id, venue_id, name } = {} } }) => {
  const dispatch = useDispatch();
  const reporting = Boolean(player_id ?? venue_id);
  const [id] = useState(uuid);
  const form = useSchemaForm(feedbackSchema, {
    id,
    category: reporting ? 'other' : FEEDBACK_CATEGORIES[0],
    message: '',
    player_id,
    venue_id,
  });
  const noun = reporting ? 'report' : 'feedback';
  const { save, saving } = useSaving({ form });
  const [chosen, message] = form.watch(['category', 'message']);
  const { leave, confirmSheet } = useLeaveGuard(Boolean(message));

  const submit = form.handleSubmit(values =>
    save(async () => {
      await dispatch(sendFeedback(values)).unwrap();
      dispatch(toastShown(`Thank you. Your ${noun} was sent.`));
      leave();
    }),
  );

  return (
    <Screen
      typed
      title="Feedback"
      actionBar={
        <ActionBar error={form.formState.errors.root?.message}>
          <Button label={`Send ${noun}`} busy={Boolean(saving)} onPress={submit} />
        </ActionBar>
      }
    >
      {reporting ? (
        <>
          <Text kind="strong">Report {name}</Text>
          <Text kind="detail" tone="muted">
            Say what is wrong. This goes only to whoever runs the server, with your e-mail address.
          </Text>
        </>
      ) : (
        <PillRow title="Category">
          {FEEDBACK_CATEGORIES.map(category => (
            <Pill
              key={category}
              text={category[0].toUpperCase() + category.slice(1)}
              selected={category === chosen}
              onPress={() => form.setValue('category', category)}
            />
          ))}
        </PillRow>
      )}
      <FormText
        multiline
        form={form}
        name="message"
        label="Message"
        hint="10 to 2,000 characters."
      />
      {confirmSheet}
    </Screen>
  );
};

export default FeedbackScreen;
