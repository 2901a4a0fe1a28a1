// What a test can do to the phone that runs the app.

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { buildSignedInStorage } from '../../dev/signedInStorage';

// Chromium itself logs every failed request; the app's own errors remain.
const NETWORK_LOG_MESSAGE = /^(Failed to load resource|WebSocket )/;

type Network = 'online' | 'offline' | 'silent' | 'captivePortal';

export class AppDriver {
  readonly consoleErrors: string[] = [];
  private network: Network = 'online';
  private readonly sockets = [];

  constructor(
    readonly page: Page,
    private readonly previewUrl: string
  ) {
    page.on('pageerror', error =>
      this.consoleErrors.push(error.stack ?? error.message)
    );
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !NETWORK_LOG_MESSAGE.test(message.text())
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Opens the app: signed in when given a passenger, else as a new install. */
  async open(passenger?: { token: string }) {
    await this.interceptNetwork();
    if (passenger) {
      await this.page.addInitScript(entries => {
        if (
          window.parent !== window ||
          localStorage.getItem('vaivem/hasLaunched')
        ) {
          return;
        }
        for (const { name, value } of entries) {
          localStorage.setItem(name, value);
        }
      }, buildSignedInStorage(passenger.token));
    }
    await this.page.goto(this.previewUrl);
  }

  /** Sends the app to the background, kills it and starts it again. */
  async restart() {
    await this.setForeground(false);
    await this.page.reload();
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden'
    );
  }

  /** Affects the API alone, so that the app can still restart. */
  async setNetwork(network: Network) {
    this.network = network;
    if (network === 'offline' || network === 'captivePortal') {
      await Promise.all(this.sockets.splice(0).map(socket => socket.close()));
    }
    await this.page.evaluate(
      state => {
        sessionStorage.setItem('connectivity', state);
        window.dispatchEvent(new Event(state));
      },
      network === 'offline' ? 'offline' : 'online'
    );
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Screens below the top of the stack stay mounted, so text can repeat. */
  getVisibleText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Emulates the phone's text size setting; call it before `open`. */
  async scaleText(scale: number) {
    // react-native-web always reports a font scale of 1.
    await this.page.route('**/assets/*.js', async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll(
        'fontScale:1,',
        `fontScale:${scale},`
      );
      await route.fulfill({ response, body });
    });
    await this.page.addInitScript(factor => {
      const scaledElements = new WeakSet();
      new MutationObserver(() => {
        const elements = [
          ...document.querySelectorAll<HTMLElement>(
            '[dir="auto"], [dir="auto"] span'
          ),
        ].filter(
          element =>
            !scaledElements.has(element) &&
            !element.closest('[role="tab"], .leaflet-container')
        );
        const sizes = elements.map(element => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return {
            fontSize: `${parseFloat(fontSize) * factor}px`,
            lineHeight: `${parseFloat(lineHeight) * factor}px`,
          };
        });
        elements.forEach((element, index) => {
          scaledElements.add(element);
          Object.assign(element.style, sizes[index]);
        });
      }).observe(document, { childList: true, subtree: true });
    }, scale);
  }

  async chooseOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Checks both themes and leaves the light one active. */
  async expectNoAccessibilityViolations() {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page: this.page })
        .setLegacyMode()
        .options({
          resultTypes: ['violations'],
          // The themes differ only in colour.
          ...(colorScheme === 'dark' && { runOnly: 'color-contrast' }),
        })
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)
        )
      ).toEqual([]);
    }
  }

  private async interceptNetwork() {
    await this.page.addInitScript(() => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.getItem('connectivity') !== 'offline',
      });
    });
    await this.page.route('**/api/**', async route => {
      if (this.network === 'online') await route.fallback();
      if (this.network === 'offline') await route.abort('internetdisconnected');
      if (this.network === 'captivePortal') {
        await route.fulfill({
          contentType: 'text/html',
          body: '<h1>Wi-Fi login</h1>',
        });
      }
    });
    await this.page.routeWebSocket('**/api/ws', async socket => {
      if (this.network === 'silent') return;
      if (this.network !== 'online') return socket.close();
      this.sockets.push(socket);
      socket.connectToServer().onMessage(frame => {
        if (this.network === 'online') socket.send(frame);
      });
    });
  }
}
