import FormText from '../../../components/FormText';

const GuestNameField = props => (
  <FormText
    label="Their name"
    autoCapitalize="words"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="done"
    {...props}
  />
);

export default GuestNameField;
