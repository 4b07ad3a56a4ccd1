import { useDispatch } from 'react-redux';

import { FEEDBACK_CATEGORIES, feedbackSchema } from '../../../../../rules/schemas';
import Button from '../../../components/Button';
import FormText from '../../../components/FormText';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Screen from '../../../components/Screen';
import Tray from '../../../components/Tray';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { toastShown } from '../../notices/noticesSlice';
import { useSaving } from '../../notices/useSaving';
import { sendFeedback } from '../feedbackThunks';

const FeedbackScreen = () => {
  const dispatch = useDispatch();
  const form = useSchemaForm(feedbackSchema, { category: FEEDBACK_CATEGORIES[0], message: '' });
  const { save, saving } = useSaving({ form });
  const [chosen, message] = form.watch(['category', 'message']);
  const { leave, question } = useLeaveGuard(Boolean(message));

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
      tray={
        <Tray problem={form.formState.errors.root?.message}>
          <Button label="Send feedback" busy={Boolean(saving)} onPress={submit} />
        </Tray>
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
      {question}
    </Screen>
  );
};

export default FeedbackScreen;
