import { useController } from 'react-hook-form';

import { rulesOf } from './fieldRules';
import { EARLIEST_BIRTH } from '../../clinical/input/times';
import { problemText } from '../../format/problems';
import { now } from '../../services/clock';
import DateTimeField from '../ui/DateTimeField';

/** The form's `at`. Until it is changed it is null, and stands for `fallback` or else now. */
export default function TimeField({
  control,
  read,
  fallback,
  earliest = EARLIEST_BIRTH,
  describe,
  ...rest
}) {
  const { field, fieldState } = useController({
    control,
    name: 'at',
    rules: rulesOf((at) => read(at ?? fallback ?? now())),
  });
  const value = field.value ?? fallback ?? null;
  // A wrong time shows at once, since the live result is withheld because of it.
  const error = field.value ? problemText(read(field.value)) : fieldState.error?.message;
  return (
    <DateTimeField
      value={value}
      earliest={earliest}
      onChange={field.onChange}
      error={error}
      {...describe?.(value)}
      {...rest}
    />
  );
}
