import { useState } from 'react';
import { useDispatch } from 'react-redux';

import ConfirmSheet from '../../components/ConfirmSheet';
import { useSaving } from '../../data/requests/useSaving';
import { toastShown } from '../../data/toasts/toastsSlice';
import { matchCount } from '../../utils/words';
import MergePickerSheet from './components/MergePickerSheet';
import RenameGuestSheet from './components/RenameGuestSheet';
import { renameGuest } from './guestThunks';

const mergeText = (one, other) =>
  [
    `${one.display_name} and ${other.display_name} become one guest, with ${matchCount(one.played + other.played)}.`,
    (one.invitation || other.invitation) && 'The invitation that is out will cover them all.',
    'Only editing each match can part them again.',
  ]
    .filter(Boolean)
    .join(' ');

/** Renaming and merging, for a screen that renders `sheet`. `merging` is the key of a busy guest. */
export const useGuestRenaming = () => {
  const dispatch = useDispatch();
  const { save, saving } = useSaving();
  const [{ step, guest, other }, setOpen] = useState({});
  const close = () => setOpen({});
  const confirm = picked => setOpen({ step: 'confirm', guest, other: picked });

  const keeping = ({ display_name: kept }, { display_name: dropped }, kind) => ({
    kind,
    label: `Merge as ${kept}`,
    onPress: () =>
      save(async () => {
        await dispatch(renameGuest({ guest_name: dropped, new_name: kept, merge: true })).unwrap();
        dispatch(toastShown(`Merged as ${kept}.`));
      }, guest.key),
  });
  const answers = () => {
    const [fuller, shorter] = [other, guest].sort(
      (a, b) => b.display_name.length - a.display_name.length,
    );
    return [keeping(fuller, shorter, 'primary'), keeping(shorter, fuller, 'outline')];
  };

  return {
    rename: chosen => setOpen({ step: 'rename', guest: chosen }),
    merge: chosen => setOpen({ step: 'pick', guest: chosen }),
    merging: saving,
    sheet: (
      <>
        {step === 'rename' && <RenameGuestSheet guest={guest} onTaken={confirm} onClose={close} />}
        {step === 'pick' && <MergePickerSheet guest={guest} onPick={confirm} onClose={close} />}
        {step === 'confirm' && (
          <ConfirmSheet
            title="Same person?"
            message={mergeText(guest, other)}
            answers={answers()}
            onClose={close}
          />
        )}
      </>
    ),
  };
};
