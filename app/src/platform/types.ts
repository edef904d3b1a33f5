// What a phone module and its web twin both provide.

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Texts by key, kept across restarts. Calls take effect in the order in which they were made. */
export interface DeviceStore {
  read(key: string): Promise<string | null>;
  readAll(prefix: string): Promise<string[]>;
  write(key: string, value: string): Promise<void>;
  /** Reads and writes in one step, so that two browser tabs cannot lose each other's change. */
  update(key: string, change: (value: string | null) => string): Promise<string>;
  removeAll(prefix: string): Promise<void>;
  /** Tells of an `update` by another tab. Returns the way to stop listening. */
  onUpdateElsewhere(key: string, listener: () => void): () => void;
}

export interface DateControlProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is chosen. */
  value: string;
  onChange(value: string): void;
  invalid: boolean;
  /** Where an empty picker opens. */
  startAt?: string;
}

export interface SelectionFillProps {
  color: string;
  animated: boolean;
}

/** Where a tapped notice leads. */
export interface NoticeTarget {
  teamId: string;
  eventId: string | null;
}

export interface NoticeDisplay {
  show(notice: NoticeTarget & { id: string; text: string; silent: boolean }): Promise<void>;
  /** Also takes away what is still shown, which the next user of the device must not see. */
  close(): void;
}
