import { useLargeText } from '../theme/useLargeText';
import TextField from './TextField';

const LONGEST_QUERY = 80;

const SearchBox = ({ label, value, onChange }) => (
  <TextField
    bare
    icon="magnify"
    label={label}
    placeholder={useLargeText() ? 'Search' : label}
    value={value}
    onChangeText={onChange}
    maxLength={LONGEST_QUERY}
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="search"
  />
);

export default SearchBox;
