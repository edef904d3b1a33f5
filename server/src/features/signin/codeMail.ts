import type { Language } from '@attendance/core/rules';
import type { Mail } from '../../services/mail';
import { CODE_MINUTES } from './codes';

export const CODE_MAIL: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: 'Your sign-in code for Team Attendance Planner',
    text: `Your sign-in code is ${code}\n\nIt is valid for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.\n`,
  }),
  de: (code) => ({
    subject: 'Dein Anmeldecode für Team Attendance Planner',
    text: `Dein Anmeldecode lautet ${code}\n\nEr gilt ${CODE_MINUTES} Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.\n`,
  }),
};
