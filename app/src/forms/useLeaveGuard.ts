import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToDiscard } from '../components/kit/ask';
import type { CheckedForm } from './useCheckedForm';

/** Asks before a back button, swipe or key throws away what was typed. */
export function useLeaveGuard(form: Pick<CheckedForm<unknown>, 'edited' | 'isSaved'>): void {
  const navigation = useNavigation();
  usePreventRemove(form.edited, async ({ data }) => {
    if (form.isSaved() || (await askToDiscard())) navigation.dispatch(data.action);
  });
}
