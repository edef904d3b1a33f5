export * from './client';
export * from './people';
export * from './queryCount';
export * from './schedule';
export * from './testClock';
export * from './testDatabase';
export * from './testServer';
