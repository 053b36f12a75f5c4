import { parseWeight } from '../../clinical/input/numbers';
import { formatError } from '../../format/errors';
import { formatPounds } from '../../format/quantities';
import { t } from '../../i18n';
import TextField from '../ui/TextField';

// No further key can put these right, so they show at once. Others wait until the field is left.
const IMMEDIATE_ERRORS = ['weightTooHigh', 'gramsImperial', 'gramsNegative'];

/** A weight in grams, echoed in pounds and ounces beside the label or, if there is no room, below. */
export default function GramsField({ value, error, isTyping, echoBelow, offersPounds, ...rest }) {
  const parsed = parseWeight(value);
  const showsError =
    error || (isTyping ? IMMEDIATE_ERRORS.includes(parsed.error) : value.trim() !== '');
  const echo = parsed.value && formatPounds(parsed.value);
  return (
    <TextField
      numeric
      unit={t('unit.g')}
      value={value}
      aside={echoBelow ? undefined : echo}
      hint={echoBelow ? echo : undefined}
      error={
        showsError ? formatError({ ...parsed, context: offersPounds && 'offersPounds' }) : undefined
      }
      {...rest}
    />
  );
}
