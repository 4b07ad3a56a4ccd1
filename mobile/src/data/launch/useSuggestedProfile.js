import { useEffect } from 'react';

import { country } from '../../../../rules/fields';
import { deviceRegion } from '../../services/region';
import { useOpenedInvitation } from './useOpenedInvitation';

/** Starts a newcomer's form with the device's country, and the name that they were invited by. */
export const useSuggestedProfile = ({ getValues, setValue }, isNewcomer) => {
  const invitedName = useOpenedInvitation().preview?.guest_name;

  useEffect(() => {
    if (!isNewcomer) return;
    const region = deviceRegion();
    if (!getValues('country') && country.isValidSync(region)) setValue('country', region);
    if (!getValues('display_name') && invitedName) setValue('display_name', invitedName);
  }, [getValues, setValue, isNewcomer, invitedName]);
};
