import type { World } from './world';

export type Text = string | RegExp;

export interface Device {
  timeZone?: string;
  /** How far the device's clock is ahead of the real time. */
  clockAheadMs?: number;
}

/**
 * What a user can do with the app, in Chromium or under a phone preset. Every step waits for its target.
 * A control is found by its accessible name, or by one whole text inside it; `see` takes part of a text.
 */
export interface Ui {
  /** A cold start, from a link if one is given. What the device has stored is still there. */
  launch(path?: string): Promise<void>;
  tap(name: Text): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
  pick(label: string, value: string): Promise<void>;
  see(text: Text): Promise<void>;
  seeNo(text: Text): Promise<void>;
  seeInOrder(texts: string[]): Promise<void>;
  seeControl(name: Text, state?: { checked?: boolean; disabled?: boolean }): Promise<void>;
  seeValue(label: string, value: string): Promise<void>;
  /** Taps the phone's notification, or the web's toast, that holds this text. */
  openNotice(text: string): Promise<void>;
  setOffline(offline: boolean): Promise<void>;
  /** Every value in the device's cache and queue, as one text. */
  storedOnDevice(): Promise<string>;
  clipboard(): Promise<string>;
}

export interface Stage {
  ui: Ui;
  world: World;
}

export interface Scenario {
  name: string;
  device?: Device;
  play(stage: Stage): Promise<void>;
}

export function scenario(name: string, play: Scenario['play'], device?: Device): Scenario {
  return { name, play, device };
}

/** Retries a check until it stops throwing, for what reaches the server a moment after the screen shows it. */
export async function eventually(check: () => unknown): Promise<void> {
  // Tries, not seconds: Jest stalls for many while it compiles a screen for the first time.
  for (let triesLeft = 300; ; triesLeft--) {
    try {
      return void (await check());
    } catch (error) {
      if (triesLeft === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

export async function enterCode(ui: Ui, email: string): Promise<void> {
  await ui.type('E-mail address', email);
  await ui.tap('Send code');
  await ui.type('6-digit code', '123456');
  await ui.tap('Sign in');
}

/** Starts the app, signs in, and opens the team's Home. */
export async function enterTeam(ui: Ui, person: { email: string }, team: { name: string }): Promise<void> {
  await ui.launch();
  await enterCode(ui, person.email);
  await ui.tap(team.name);
  await ui.seeControl(`${team.name}, switch team`);
}

/** Signs out from Home, and the next person signs in on the same device. */
export async function switchUser(ui: Ui, person: { email: string }, team: { name: string }): Promise<void> {
  await ui.tap('Account');
  await ui.tap('Sign out');
  await enterCode(ui, person.email);
  await ui.tap(team.name);
}

/** The name of one answer button. */
export function answerButton(status: 'In' | 'Unsure' | 'Out', person: string, event = 'Training'): RegExp {
  return new RegExp(`^${status}: ${person}, ${event}`);
}
