import { useFormState } from 'react-hook-form';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import CountryField from '../../../components/CountryField';
import FieldError from '../../../components/FieldError';
import FormText from '../../../components/FormText';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';

// Coordinates are published, so they are taken only from a player who stands at the venue.
const NEW_POSITION = {
  title: "I'm at this venue now",
  subtitle:
    "Publishes where you are standing as the venue's position. Leave it off anywhere else, or for a club that has closed.",
};

const STORED_POSITION = {
  title: 'Keep its position',
  subtitle: 'Turn this off to remove the position, or to take it again at the venue.',
};

/** The screen that adds or corrects a venue. `position` is from `useVenuePosition`. */
const VenueForm = ({ title, sentence, form, position, saving, onSave, children }) => {
  const { errors, dirtyFields } = useFormState({ control: form.control });
  return (
    <Screen
      typed
      title={title}
      actionBar={
        <ActionBar
          sentence={position.locating ? 'Finding where you are…' : sentence}
          error={errors.root?.message}
        >
          <Button label="Save venue" busy={Boolean(saving)} onPress={onSave} />
        </ActionBar>
      }
    >
      <FormText
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormText form={form} name="city" label="City" autoCapitalize="words" autoComplete="off" />
      <CountryField form={form} />
      <Row
        role="checkbox"
        aria-checked={position.placed}
        {...(position.placed && !dirtyFields.lat ? STORED_POSITION : NEW_POSITION)}
        end={position.placed ? 'checkbox-marked' : 'checkbox-blank-outline'}
        endTone={position.placed ? 'accent' : 'muted'}
        busy={position.locating}
        onPress={position.toggle}
      />
      <FieldError message={errors.lat?.message} />
      {children}
    </Screen>
  );
};

export default VenueForm;
