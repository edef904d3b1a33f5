export const LIMITS = {
  teamName: 50,
  name: 100,
  email: 254,
  reason: 200,
  note: 500,
  jsonBytes: 64 * 1024,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
  membersPerTeam: 500,
  eventsPerTeam: 10_000,
  absencesPerMember: 500,
  childrenPerJoin: 20,
  eventDays: 31,
  seriesWeeks: 52,
  seats: 8,
  offsetHours: 24 * 31,
  pageSize: 200,
  firstYear: 1900,
  lastYear: 2199,
} as const;

export const ADULT_AGE = 16;
