import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatError } from '../../format/errors';

// No further key can put these right.
const SHOWN_AT_ONCE = [
  'weightTooHigh',
  'weightNegative',
  'weightImperial',
  'gramsFraction',
  'kilogramsGrams',
  'kilogramsFraction',
  'poundsFraction',
  'ouncesTooHigh',
  'mrnSpace',
  'noteTooLong',
];
// A field that she has not reached yet is no mistake.
const SHOWN_ON_SAVE = ['weightEmpty', 'topUpEmpty', 'mrnEmpty', 'sexMissing', 'birthTimeMissing'];

const acceptAny = (value) => ({ value });

/**
 * One field of a form, as the props that every field component takes. `parse` returns { value } or
 * { error }. The field `isTyping` from a change until it is left, unless its value `isPicked`.
 */
export default function useFormField(
  control,
  name,
  parse = acceptAny,
  { isPicked, onChange } = {},
) {
  const [isTyping, setTyping] = useState(false);
  const validate = (value) => formatError(parse(value)) ?? true;
  const { field, formState } = useController({ control, name, rules: { validate, onChange } });
  const { ref, value, onChange: setValue } = field;
  const parsed = parse(value);
  const showsError =
    formState.isSubmitted ||
    (isTyping ? SHOWN_AT_ONCE.includes(parsed.error) : !SHOWN_ON_SAVE.includes(parsed.error));

  const change = (next) => {
    setTyping(!isPicked);
    setValue(next);
  };
  const leave = () => setTyping(false);

  return {
    ref,
    value,
    isTyping,
    error: showsError ? formatError(parsed) : undefined,
    onChange: change,
    onBlur: leave,
  };
}
