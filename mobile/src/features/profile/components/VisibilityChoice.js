import { View } from 'react-native';

import Row from '../../../components/Row';

const CHOICES = [
  ['private', 'Private', 'Nobody can find you or name you in a new result. You can still record.'],
  [
    'opponents',
    'Opponents only',
    'Players can find your name and country. Region and home venue show once you share a validated match.',
  ],
  ['public', 'Public', 'Players can find your name, country, region and home venue.'],
];

const VisibilityChoice = ({ value, saving, onChange }) => (
  <View role="radiogroup" aria-label="Visibility">
    {CHOICES.map(([choice, title, subtitle]) => (
      <Row
        key={choice}
        role="radio"
        aria-checked={choice === value}
        title={title}
        subtitle={subtitle}
        end={choice === value ? 'radiobox-marked' : 'radiobox-blank'}
        endTone={choice === value ? 'accent' : 'muted'}
        busy={saving === choice}
        onPress={() => onChange(choice)}
      />
    ))}
  </View>
);

export default VisibilityChoice;
