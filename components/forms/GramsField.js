import { parseWeight } from '../../clinical/input/numbers';
import { problemText } from '../../format/problems';
import { poundsText } from '../../format/quantities';
import { t } from '../../i18n';
import TextField from '../ui/TextField';

// No further key can put these right, so they show at once. Others wait until the field is left.
const IMMEDIATE_ERRORS = ['weightTooHigh', 'gramsImperial', 'gramsNegative'];

/** A weight in grams, echoed in pounds and ounces beside the label or, if there is no room, below. */
export default function GramsField({ value, error, isTyping, echoBelow, offersPounds, ...rest }) {
  const parsed = parseWeight(value);
  const showsProblem =
    error || (isTyping ? IMMEDIATE_ERRORS.includes(parsed.problem) : value.trim() !== '');
  const echo = parsed.value && poundsText(parsed.value);
  return (
    <TextField
      numeric
      unit={t('unit.g')}
      value={value}
      aside={echoBelow ? undefined : echo}
      hint={echoBelow ? echo : undefined}
      error={
        showsProblem
          ? problemText({ ...parsed, context: offersPounds && 'offersPounds' })
          : undefined
      }
      {...rest}
    />
  );
}
