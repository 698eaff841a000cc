import type { CoreServices } from '../createCoreServices';

/**
 * Keeps the stored user current, and sends the phone's units and language to the account, since
 * the server writes mail and notifications with them. A failure is retried at the next trigger.
 */
export function startProfileSync({
  platform,
  account,
  accountStore,
  settingsStore,
  formattersStore,
}: CoreServices): void {
  function sendPreferences(): void {
    const { user } = accountStore.getState();
    const { units } = settingsStore.getState();
    const { language } = formattersStore.getState();
    if (!user || (user.units === units && user.language === language)) return;
    account.updateUser({ units, language }).catch(() => undefined);
  }

  function refreshUser(): void {
    if (!accountStore.getState().user || !platform.lifecycle.isForeground()) return;
    account.refreshUser().then(sendPreferences, () => undefined);
  }

  accountStore.subscribe(({ user }, previous) => {
    if (!user || user.id === previous.user?.id) return;
    // Metric is the server's default, so only imperial is known to be the user's choice.
    if (user.units === 'imperial') settingsStore.setState({ units: user.units });
    sendPreferences();
  });
  formattersStore.subscribe(sendPreferences);
  platform.lifecycle.subscribe(refreshUser);
  platform.connectivity.subscribe((isOnline) => {
    if (isOnline) refreshUser();
  });
  refreshUser();
}
