import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseBodyWeight, switchUnit, WEIGHT_UNITS } from '../../clinical/input/weight';
import { formatGrams, formatPounds, joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { space } from '../../theme';
import Field from '../ui/Field';
import FieldRow from '../ui/FieldRow';
import Inline from '../ui/Inline';
import SegmentedControl from '../ui/SegmentedControl';
import Text from '../ui/Text';
import TextField from '../ui/TextField';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({
  value: unit,
  label: t(`weightUnit.${unit}.name`),
  testID: `use-${unit}`,
}));

// Long enough for the focus to pass from the pounds to the ounces.
const FOCUS_MOVES_MS = 50;

/** A birth or follow-up weight, in the unit that she picks, echoed in the others. */
export default function BodyWeightField({
  ref,
  testID,
  label,
  size,
  autoFocus,
  value,
  hint,
  warning,
  error,
  onChange,
  onBlur,
  onUnitChange,
}) {
  const { unit, text, ounces } = value;
  const isInPounds = unit === 'pounds';
  const [hasSwitched, setSwitched] = useState(false);
  const focused = useRef(null);
  // The switch reads the weight from here, so that a keystroke does not redraw it.
  const latest = useRef(value);
  useEffect(() => void (latest.current = value), [value]);
  const grams = parseBodyWeight(value).value;
  const echo = grams
    ? [unit !== 'grams' && formatGrams(grams), !isInPounds && formatPounds(grams)]
        .filter(Boolean)
        .join('\n')
    : undefined;

  function switchTo(next) {
    setSwitched(true);
    onChange(switchUnit(latest.current, next));
    onUnitChange(next);
  }

  // Android can report the next input's focus before this one's blur.
  function leave(name) {
    if (focused.current === name) focused.current = null;
    setTimeout(() => focused.current === null && onBlur(), FOCUS_MOVES_MS);
  }

  const first = {
    autoFocus: autoFocus || hasSwitched,
    onFocus: () => void (focused.current = unit),
    onBlur: () => leave(unit),
  };

  return (
    <View style={styles.field}>
      <Inline spread>
        <Text variant="label">{label}</Text>
        <SegmentedControl
          isChoice
          label={t('weightUnit.label')}
          options={UNIT_OPTIONS}
          value={unit}
          onChange={switchTo}
        />
      </Inline>
      {isInPounds ? (
        <Field ref={ref} hint={joinParts(echo, hint) || undefined} warning={warning} error={error}>
          <FieldRow>
            <TextField
              testID="pounds"
              numeric
              size="medium"
              unit={t('unit.lb')}
              aria-label={t('weightUnit.pounds.spoken')}
              aria-invalid={Boolean(error)}
              value={text}
              onChange={(typed) => onChange({ unit, text: typed, ounces })}
              {...first}
            />
            <TextField
              testID="ounces"
              keyboardType="decimal-pad"
              size="medium"
              unit={t('unit.oz')}
              aria-label={t('weightUnit.ounces')}
              aria-invalid={Boolean(error)}
              value={ounces}
              onChange={(typed) => onChange({ unit, text, ounces: typed })}
              onFocus={() => void (focused.current = 'ounces')}
              onBlur={() => leave('ounces')}
            />
          </FieldRow>
        </Field>
      ) : (
        <TextField
          key={unit}
          ref={ref}
          testID={testID}
          size={size}
          keyboardType={unit === 'kilograms' ? 'decimal-pad' : 'number-pad'}
          aria-label={`${label}, ${t(`weightUnit.${unit}.spoken`)}`}
          unit={echo ? undefined : t(`weightUnit.${unit}.name`)}
          accessory={
            echo && (
              <Text variant="caption" muted figures maxFontSizeMultiplier={1.3} style={styles.echo}>
                {echo}
              </Text>
            )
          }
          hint={hint}
          warning={warning}
          error={error}
          value={text}
          onChange={(typed) => onChange({ unit, text: typed, ounces: '' })}
          {...first}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  echo: { maxWidth: '31%', textAlign: 'right' },
});
