import FormText from '../../../components/FormText';

/** `isNew` lets a password manager offer to make the password and to keep it. */
const PasswordField = ({ isNew, ...props }) => (
  <FormText
    secret
    name="password"
    label="Password"
    icon="lock-outline"
    hint={isNew && 'At least 8 characters.'}
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete={isNew ? 'new-password' : 'current-password'}
    enterKeyHint="go"
    {...props}
  />
);

export default PasswordField;
