import FormText from '../../../components/FormText';

const EmailField = props => (
  <FormText
    name="email"
    label="E-mail"
    icon="email-outline"
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    // Password managers pair a password with a user name, and not with an e-mail field.
    autoComplete="username"
    {...props}
  />
);

export default EmailField;
