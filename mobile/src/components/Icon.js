import { memo } from 'react';

import { IconGlyph } from '../services/iconFont';
import { colors } from '../theme';

/** Always beside words or inside a labelled control, so screen readers skip it. */
const Icon = ({ name, tone = 'muted', size = 24 }) => (
  <IconGlyph aria-hidden name={name} size={size} color={colors[tone]} />
);

export default memo(Icon);
