import useSaveErrorHandler from '../../components/ui/useSaveErrorHandler';
import { useActions } from '../../store/hooks';

/** Returns the handler for a form's unit switch, which makes that unit the next weight's too. */
export default function useRememberUnit(form) {
  const { saveSettings } = useActions();
  // If it is not stored, the next weight only opens in the old unit.
  const ignoreSaveError = useSaveErrorHandler(() => {});
  return (weightUnit) => {
    saveSettings({ weightUnit }).catch(ignoreSaveError);
    // A switch alone is no typed work to ask about on leaving.
    const weight = form.getValues('weight');
    if (weight.text + weight.ounces === '') form.resetField('weight', { defaultValue: weight });
  };
}
