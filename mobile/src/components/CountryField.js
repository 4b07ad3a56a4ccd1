import { useState } from 'react';
import { useController } from 'react-hook-form';

import { countryName, searchCountries } from '../utils/countries';
import ListStatus from './ListStatus';
import PickerField from './PickerField';
import Row from './Row';
import SearchSheet from './SearchSheet';

const CountryField = ({ form }) => {
  const { field, fieldState } = useController({ control: form.control, name: 'country' });
  const [query, setQuery] = useState(null);
  const pick = code => {
    field.onChange(code);
    setQuery(null);
  };
  return (
    <>
      <PickerField
        icon="earth"
        label="Country"
        value={field.value && countryName(field.value)}
        prompt="Choose a country"
        error={fieldState.error?.message}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <SearchSheet
          title="Country"
          searchLabel="Search countries"
          query={query}
          onQuery={setQuery}
          onClose={() => setQuery(null)}
          data={searchCountries(query)}
          keyExtractor={({ code }) => code}
          renderItem={({ item }) => <Row title={item.name} onPress={() => pick(item.code)} />}
          ListEmptyComponent={<ListStatus note="No country has that name." />}
        />
      )}
    </>
  );
};

export default CountryField;
