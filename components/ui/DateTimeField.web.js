import { useState } from 'react';
import { View } from 'react-native';

import { getPickedTimestamp } from './dateTimePicking';
import Field, { getBoxStyle } from './Field';
import { getWallClock } from '../../clinical/time';
import { joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { colors, sizes, type } from '../../theme';

/** The browser's own control. A half-typed time is reported as '', which the form refuses. */
export default function DateTimeField({
  testID,
  value: chosen,
  automatic = null,
  original,
  earliest,
  required,
  labelHint,
  onChange,
  ...field
}) {
  const value = chosen ?? automatic;
  const now = useNow();
  const [isActive, setActive] = useState(false);

  function report({ target }) {
    const isComplete = /^\d{4}-/.test(target.value);
    const wallClock = getWallClock(target.value);
    onChange(isComplete ? getPickedTimestamp(wallClock, { value, original, earliest }) : '');
  }

  return (
    <Field
      labelHint={value === null && !required ? joinParts(t('entry.now'), labelHint) : labelHint}
      isActive={isActive}
      {...field}
    >
      <View style={getBoxStyle({ ...field, isActive })}>
        <input
          type="datetime-local"
          data-testid={testID}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          autoComplete="off"
          min={getWallClock(earliest)}
          max={getWallClock(now)}
          value={getWallClock(value ?? (required ? '' : now))}
          onChange={report}
          onFocus={() => setActive(true)}
          onBlur={() => setActive(false)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  color: colors.text,
  fontFamily: type.input.fontFamily,
  fontSize: type.input.fontSize,
};
