import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import GramsField from './GramsField';
import { ouncesMayBeUnfinished, parsePoundsAndOunces } from '../../clinical/input/numbers';
import { formatError } from '../../format/errors';
import { t } from '../../i18n';
import { colors, radii, space } from '../../theme';
import Button from '../ui/Button';
import Field from '../ui/Field';
import FieldRow from '../ui/FieldRow';
import TextField from '../ui/TextField';

const EMPTY = { pounds: '', ounces: '' };

/**
 * A birth or follow-up weight in grams, with pounds and ounces one tap away to fill them in. `typing`
 * is 'grams' while that field is in use, 'pounds' while the ounces may be still to come, or null.
 */
export default function BodyWeightField({ typing, onTypingChange, onChange, error, ...grams }) {
  const [imperial, setImperial] = useState(null);
  const isUsed = imperial !== null && imperial.pounds + imperial.ounces !== '';
  const parsed = isUsed ? parsePoundsAndOunces(imperial.pounds, imperial.ounces) : {};
  // Android can report the next field's focus before this one's blur.
  const leave = (name) => () => onTypingChange((current) => (current === name ? null : current));
  const noteTyping = ({ pounds, ounces }) =>
    onTypingChange(pounds !== '' && ouncesMayBeUnfinished(ounces) ? 'pounds' : null);

  function typeGrams(text) {
    if (isUsed) setImperial(EMPTY);
    onTypingChange('grams');
    onChange(text);
  }

  function typeImperial(name, text) {
    const next = { ...imperial, [name]: text };
    setImperial(next);
    noteTyping(next);
    onChange(String(parsePoundsAndOunces(next.pounds, next.ounces).value ?? ''));
  }

  const imperialField = (name) => ({
    testID: name,
    size: 'medium',
    unit: t(`imperial.${name}.unit`),
    'aria-label': t(`imperial.${name}.label`),
    'aria-invalid': parsed.field === name,
    value: imperial[name],
    onChange: (text) => typeImperial(name, text),
    onFocus: () => noteTyping(imperial),
    onBlur: leave('pounds'),
  });

  return (
    <View style={styles.fields}>
      <GramsField
        offersPounds
        isTyping={typing === 'grams'}
        error={parsed.error ? undefined : error}
        onChange={typeGrams}
        onFocus={() => onTypingChange('grams')}
        onBlur={leave('grams')}
        {...grams}
        accessory={
          !imperial && (
            <Button
              testID="use-pounds"
              kind="text"
              label={t('imperial.open')}
              aria-label={t('imperial.openLabel')}
              style={styles.toggle}
              onPress={() => setImperial(EMPTY)}
            />
          )
        }
      />
      {imperial && (
        <Field error={formatError(parsed)}>
          <FieldRow>
            <TextField numeric autoFocus {...imperialField('pounds')} />
            <TextField keyboardType="decimal-pad" {...imperialField('ounces')} />
          </FieldRow>
        </Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  toggle: { marginRight: -space.sm, borderRadius: radii.tile, backgroundColor: colors.page },
});
