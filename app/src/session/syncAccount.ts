import { fetchMe, updateMe } from '../api/me';
import { refreshNotices } from '../queries/notices';
import { usePreferences } from '../stores/preferences';
import { rememberUser } from '../stores/session';

/** Fetches the account, and gives it this device's language, in which the server then words notices and mail. */
export async function syncAccount(): Promise<void> {
  try {
    const user = await fetchMe();
    const { language } = usePreferences.getState();
    if (user.language === language) return rememberUser(user);
    rememberUser(await updateMe({ language }));
    await refreshNotices();
  } catch {
    // It runs again with the next connection.
  }
}
