import { useDispatch } from 'react-redux';

import { FEEDBACK_CATEGORIES, feedbackSchema } from '../../../../../rules/schemas/feedback';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import FormText from '../../../components/FormText';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { sendFeedback } from '../feedbackThunks';

const FeedbackScreen = () => {
  const dispatch = useDispatch();
  const form = useSchemaForm(feedbackSchema, { category: FEEDBACK_CATEGORIES[0], message: '' });
  const { save, saving } = useSaving({ form });
  const [chosen, message] = form.watch(['category', 'message']);
  const { leave, confirmSheet } = useLeaveGuard(Boolean(message));

  const submit = form.handleSubmit(values =>
    save(async () => {
      await dispatch(sendFeedback(values)).unwrap();
      dispatch(toastShown('Thank you. Your feedback was sent.'));
      leave();
    }),
  );

  return (
    <Screen
      typed
      title="Feedback"
      actionBar={
        <ActionBar error={form.formState.errors.root?.message}>
          <Button label="Send feedback" busy={Boolean(saving)} onPress={submit} />
        </ActionBar>
      }
    >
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
