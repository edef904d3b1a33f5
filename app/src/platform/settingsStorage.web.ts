import type { StateStorage } from 'zustand/middleware';

/** The first screen waits for these few values, and should not wait for IndexedDB to open. */
export const settingsStorage: StateStorage = localStorage;
