// The phone's system outside the app: its notification tray, notification
// permission and links. It has a window of its own, so it outlives the app.

import type { BrowserContext, Page } from '@playwright/test';
import { SYSTEM_KEYS } from '../../dev/preview/standIns/systemKeys';

export type SystemDriver = Awaited<ReturnType<typeof startSystemDriver>>;

const PUSH_TOKEN = 'test-phone';

/** Runs in the browser. Resolves once notifications can arrive. */
function renderTray({ keys, pushToken }) {
  localStorage.setItem(keys.pushToken, pushToken);
  const source = new EventSource(`/dev-api/push/${pushToken}`);
  source.onmessage = event => {
    const { announcementId, title } = JSON.parse(event.data);
    const button = document.body.appendChild(document.createElement('button'));
    button.textContent = title;
    button.onclick = () =>
      localStorage.setItem(keys.notificationTap, announcementId);
  };
  return new Promise<void>(resolve => (source.onopen = () => resolve()));
}

export async function startSystemDriver(
  context: BrowserContext,
  previewUrl: string
) {
  const page = await context.newPage();
  const systemUrl = `${previewUrl}/system`;
  await context.route(systemUrl, route =>
    route.fulfill({ contentType: 'text/html', body: '<body></body>' })
  );
  await page.goto(systemUrl);
  await page.evaluate(renderTray, { keys: SYSTEM_KEYS, pushToken: PUSH_TOKEN });

  function setValue(key: string, value: string) {
    return page.evaluate(
      entry => localStorage.setItem(entry.key, entry.value),
      { key, value }
    );
  }

  return {
    stopApp: (appPage: Page) => appPage.goto(systemUrl),
    getNotification: (title: string) =>
      page.getByRole('button', { name: title }),
    setPushPermission: (permission: 'granted' | 'denied') =>
      setValue(SYSTEM_KEYS.pushPermission, permission),
    openLink: (url: string) => setValue(SYSTEM_KEYS.deepLink, url),
  };
}
