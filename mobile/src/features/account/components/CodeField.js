import FormText from '../../../components/FormText';

const CodeField = props => (
  <FormText
    name="code"
    label="Code"
    icon="key-outline"
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);

export default CodeField;
