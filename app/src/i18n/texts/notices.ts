import { bothLanguages } from '../bothLanguages';

export const notices = bothLanguages(
  {
    title: 'Notices',
    bell_one: 'Notices, {{count}} new',
    bell_other: 'Notices, {{count}} new',
    new: 'New',
    emptyTitle: 'No notices',
    emptyText: 'Reminders and changes to your events show up here.',
  },
  {
    title: 'Mitteilungen',
    bell_one: 'Mitteilungen, {{count}} neu',
    bell_other: 'Mitteilungen, {{count}} neu',
    new: 'Neu',
    emptyTitle: 'Keine Mitteilungen',
    emptyText: 'Erinnerungen und Änderungen an deinen Terminen erscheinen hier.',
  },
);
