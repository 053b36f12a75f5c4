import { useController } from 'react-hook-form';

import { rulesOf } from './fieldRules';
import TextField from '../ui/TextField';

/** A text field of a form. `describe` derives further props from what is typed. */
export default function FormText({ control, name, read, deps, describe, ...rest }) {
  const { field, fieldState } = useController({ control, name, rules: rulesOf(read, { deps }) });
  const { ref, value, onChange } = field;
  const described = describe?.(value);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      {...rest}
      {...described}
      error={fieldState.error?.message ?? described?.error}
    />
  );
}
