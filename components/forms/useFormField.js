import { useController } from 'react-hook-form';

import { formatError } from '../../format/errors';

/**
 * One field of a form, as the { ref, value, onChange, error } that every field component takes.
 * `parse` is handed the value and the whole form. `deps` names fields to check again with it.
 */
export default function useFormField(control, name, parse, deps) {
  const validate = (value, values) => (parse && formatError(parse(value, values))) || true;
  const { field, fieldState } = useController({ control, name, rules: { validate, deps } });
  const { ref, value, onChange } = field;
  return { ref, value, onChange, error: fieldState.error?.message };
}
