import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField that holds one value of a form. */
const FormText = ({ form, name, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormText;
