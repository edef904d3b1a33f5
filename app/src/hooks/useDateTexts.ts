import { useTranslation } from 'react-i18next';
import { type DateTexts, dateTextsIn } from '../i18n/dateTexts';

export function useDateTexts(): DateTexts {
  return dateTextsIn(useTranslation().i18n.language === 'de' ? 'de' : 'en');
}
