import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { askToConfirm } from '../components/kit/ask';
import type { CheckedForm } from './useCheckedForm';

/** Asks before a back button, swipe or key throws away what was typed. */
export function useLeaveGuard(form: Pick<CheckedForm<unknown>, 'edited' | 'isSaved'>): void {
  const navigation = useNavigation();
  usePreventRemove(form.edited, async ({ data }) => {
    const question = { title: t('common.discardTitle'), action: t('common.discard'), danger: true };
    if (form.isSaved() || (await askToConfirm(question))) navigation.dispatch(data.action);
  });
}
