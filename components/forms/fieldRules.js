import { problemText } from '../../format/problems';

/** Turns an input reader, which is handed the field's value and the whole form, into form rules. */
export const rulesOf = (read, options) => ({
  validate: (value, values) => problemText(read(value, values)) ?? true,
  ...options,
});
