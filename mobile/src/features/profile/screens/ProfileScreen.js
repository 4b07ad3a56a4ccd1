import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { changedFields } from '../../../../../rules/matches';
import { DEFAULT_VISIBILITY } from '../../../../../rules/players';
import { PROFILE_FIELDS, profileSchema } from '../../../../../rules/schemas/profile';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CountryField from '../../../components/CountryField';
import FormText from '../../../components/FormText';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { signOut } from '../../../data/account/accountThunks';
import { useSuggestedProfile } from '../../../data/launch/useSuggestedProfile';
import { saveProfile } from '../../../data/profile/profileThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { selectProfile } from '../../../data/session/sessionSlice';
import { goHome } from '../../../utils/goHome';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import VenueField from '../../venues/components/VenueField';
import VisibilityChoice from '../components/VisibilityChoice';

const valuesOf = profile => ({
  display_name: profile?.display_name ?? '',
  country: profile?.country ?? null,
  region: profile?.region ?? '',
  home_venue_id: profile?.home_venue_id ?? null,
  visibility: profile?.visibility ?? DEFAULT_VISIBILITY,
});

const changesTo = (profile, values) => {
  const changed = changedFields(profile ?? valuesOf(null), values, PROFILE_FIELDS);
  return Object.fromEntries(changed.map(field => [field, values[field]]));
};

/** Profile setup for a newcomer, and the same form for editing later. */
const ProfileScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const settingUp = route.name === 'ProfileSetup';
  const form = useSchemaForm(profileSchema, valuesOf(profile));
  useSuggestedProfile(form, settingUp);
  const { errors, dirtyFields } = form.formState;
  const { save, saving } = useSaving({ form });
  const { leave, confirmSheet } = useLeaveGuard(Object.keys(dirtyFields).length > 0 && !settingUp);
  const [pickedVenue, setPickedVenue] = useState(null);
  const [venueId, country, visibility] = form.watch(['home_venue_id', 'country', 'visibility']);
  const homeVenue = [profile?.home_venue, pickedVenue].find(venue => venue?.id === venueId) ?? null;

  // What another phone changes shows here, except in a field that the player has changed too.
  useEffect(() => {
    if (profile) form.reset(valuesOf(profile), { keepDirtyValues: true, keepErrors: true });
  }, [form, profile]);

  const set = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const setHomeVenue = venue => {
    setPickedVenue(venue);
    set('home_venue_id', venue?.id ?? null);
  };
  const submit = form.handleSubmit(values =>
    save(async () => {
      await dispatch(saveProfile(changesTo(profile, values))).unwrap();
      // A newcomer is moved on by having a profile.
      if (!settingUp) leave(() => goHome(navigation));
    }),
  );

  return (
    <Screen
      typed
      root={settingUp}
      title={settingUp ? 'Set up your profile' : 'Edit profile'}
      actionBar={
        <ActionBar error={errors.root?.message}>
          <Button label="Save profile" busy={Boolean(saving)} onPress={submit} />
          {settingUp && (
            <>
              <Button kind="quiet" label="Sign out" onPress={() => dispatch(signOut())} />
              <Button
                kind="quiet"
                label="Delete account"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </>
          )}
        </ActionBar>
      }
    >
      <FormText
        form={form}
        name="display_name"
        label="Display name"
        hint="The name your opponents will search for."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <CountryField form={form} />
      <FormText form={form} name="region" label="Region (optional)" autoCapitalize="words" />
      <VenueField
        label="Home venue (optional)"
        venue={homeVenue}
        country={country}
        error={errors.home_venue_id?.message}
        onChange={setHomeVenue}
      />
      {homeVenue && (
        <Button kind="link" label="Remove home venue" onPress={() => setHomeVenue(null)} />
      )}
      <Card title="Visibility">
        <VisibilityChoice value={visibility} onChange={choice => set('visibility', choice)} />
      </Card>
      {confirmSheet}
    </Screen>
  );
};

export default ProfileScreen;
