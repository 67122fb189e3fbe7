import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import type { Inbox } from '@turnout/dev/src/inbox';
import { sitePaths } from '@turnout/dev/src/site/paths';
import type { PhoneState } from '@turnout/dev/src/standIns/phoneState';
import { showToCamera } from './camera';
import { expectAccessible, shoot } from './looks';
import { signInOnScreen } from './screens';

/** One person's phone: the app's page, and the stand-ins around it. */
export class TestPhone {
  constructor(
    readonly page: Page,
    private readonly inbox: Inbox,
  ) {}

  get<Part extends keyof PhoneState>(part: Part) {
    return this.page.evaluate(
      name => window.phone.get(name),
      part as keyof PhoneState,
    ) as Promise<PhoneState[Part]>;
  }

  set(state: Partial<PhoneState>) {
    return this.page.evaluate(async ({ network, ...rest }) => {
      for (const [part, value] of Object.entries(rest)) {
        window.phone.set(part as keyof PhoneState, value);
      }
      if (network) {
        await window.phone.setNetwork(network);
      }
    }, state);
  }

  /** Through the screens. */
  signIn(identifier: string) {
    return signInOnScreen(this.page, this.inbox, identifier);
  }

  /** With a real code too, but past the screens. */
  async signInQuickly(identifier: string) {
    await this.page.evaluate(async address => {
      await window.client.start();
      await window.client.session.requestCode(address);
    }, identifier);
    await this.page.evaluate(
      typed => window.client.session.signIn(typed.identifier, typed.code),
      { identifier, code: await this.inbox.takeCode(identifier) },
    );
  }

  /** Starts the app cold. */
  async openApp(path = '/') {
    await this.page.goto(path);
    await this.started();
  }

  /** One more browser tab on the same storage. */
  async openTab(path?: string) {
    const other = new TestPhone(
      await this.page.context().newPage(),
      this.inbox,
    );
    await other.openApp(path);
    return other;
  }

  async closeApp() {
    await this.leavePage(() => this.set({ open: false }));
    expect(this.isClosed()).toBe(true);
  }

  /** Waits for a notification with this text in its title or body. A closed app starts cold. */
  async tapNotification(text: string) {
    const find = async () =>
      (await this.get('tray')).find(({ title, body }) =>
        `${title}\n${body}`.includes(text),
      );
    await expect.poll(find, `a notification with "${text}"`).toBeDefined();
    const item = await find();
    const tap = () => this.page.evaluate(it => window.phone.tap(it!), item);
    await (this.isClosed() ? this.leavePage(tap) : tap());
  }

  async chooseFile(
    opener: Locator,
    file: Parameters<FileChooser['setFiles']>[0],
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      opener.click(),
    ]);
    await chooser.setFiles(file);
  }

  showToCamera(image: Buffer) {
    return showToCamera(this.page, image);
  }

  expectAccessible() {
    return expectAccessible(this.page);
  }

  shoot(name: string, widths?: number[]) {
    return shoot(this.page, name, widths);
  }

  private isClosed() {
    return this.page.url().endsWith(sitePaths.closed);
  }

  private async leavePage(cause: () => Promise<unknown>) {
    await Promise.all([this.page.waitForEvent('load'), cause()]);
    await this.started();
  }

  private async started() {
    await this.page.waitForFunction(() => 'phone' in window);
  }
}
