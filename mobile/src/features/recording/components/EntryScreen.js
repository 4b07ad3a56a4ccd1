import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { roleOf } from '../../../../../rules/matches';
import ActionBar from '../../../components/ActionBar';
import Screen from '../../../components/Screen';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { entrySentence } from '../entry';
import ResultFields from './ResultFields';

/** The layout that recording, editing and correcting share. `disabledReason` is why it cannot be saved. */
const EntryScreen = ({ form, consequence, disabledReason, actions, children, ...screen }) => {
  const me = useSelector(selectPlayerId);
  const entry = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const scroll = useRef(null);

  // With large text, Save is a long way below where the next entry starts.
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [entry.id]);

  return (
    <Screen
      {...screen}
      scrollRef={scroll}
      actionBar={
        <ActionBar
          sentence={disabledReason || entrySentence(entry, me, consequence)}
          error={errors.root?.message}
        >
          {actions}
        </ActionBar>
      }
    >
      <ResultFields
        form={form}
        role={roleOf(entry, me)}
        opponentError={(errors.opponent_id ?? errors.guest_name)?.message}
        scoreError={errors.score?.message}
        venueError={errors.venue_id?.message}
        dateError={errors.played_on?.message}
      />
      {children}
    </Screen>
  );
};

export default EntryScreen;
