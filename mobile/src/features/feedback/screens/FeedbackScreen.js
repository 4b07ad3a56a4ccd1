import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';

import { FEEDBACK_CATEGORIES, feedbackSchema } from '../../../../../rules/schemas/feedback';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import FormText from '../../../components/FormText';
import Notice from '../../../components/Notice';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { itemClaimed, itemReleased } from '../../../data/connection/connectionSlice';
import { selectItem } from '../../../data/outbox/outboxSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { feedbackNoun, thanksFor } from '../../../utils/feedbackText';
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
  const noun = feedbackNoun({ player_id, venue_id });
  const { save, saving } = useSaving({ form });
  const [chosen, message] = form.watch(['category', 'message']);
  const isQueued = useSelector(state => selectItem(state, id)?.body.message === message.trim());
  const { leave, confirmSheet } = useLeaveGuard(Boolean(message) && !isQueued);

  useEffect(() => () => void dispatch(itemReleased(id)), [dispatch, id]);

  const submit = form.handleSubmit(values =>
    save(async () => {
      dispatch(itemClaimed(id));
      await dispatch(sendFeedback(values)).unwrap();
      dispatch(toastShown(thanksFor(values)));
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
      {isQueued && (
        <Notice tone="muted" message="If you leave, the app will send this as soon as it can." />
      )}
      {confirmSheet}
    </Screen>
  );
};

export default FeedbackScreen;
