import useSaveErrorHandler from '../../components/ui/useSaveErrorHandler';
import { useActions, useSettings } from '../../store/hooks';

/** The unit that a new weight is typed in, and a function that remembers another. */
export default function useWeightUnit() {
  const { saveSettings } = useActions();
  // If it is not stored, the next weight only opens in the old unit.
  const ignoreSaveError = useSaveErrorHandler(() => {});
  const remember = (weightUnit) => void saveSettings({ weightUnit }).catch(ignoreSaveError);
  return [useSettings().weightUnit, remember];
}
