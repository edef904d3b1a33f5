import { bothLanguages } from '../bothLanguages';

export const teams = bothLanguages(
  {
    title: 'Your teams',
  },
  {
    title: 'Deine Teams',
  },
);
