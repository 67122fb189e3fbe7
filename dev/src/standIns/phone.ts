import type { Unsubscribe } from '@turnout/mobile/src/device/unsubscribe';
import { listen } from '@turnout/web/src/device/listen';
import { sitePaths } from '../site/paths';
import {
  newPhoneState,
  type NetworkKind,
  type PhoneState,
  type TrayItem,
} from './phoneState';

export const fullWindowName = 'Full window';

/**
 * One pretend phone. Its state is in localStorage, so it outlasts the app, and
 * the panel, the app and the closed screen each see the others' changes.
 */
export class Phone {
  constructor(readonly name: string) {}

  /** The panel names its frames after their phones. */
  static ofThisWindow(): Phone {
    return new Phone(window.name || fullWindowName);
  }

  get<Part extends keyof PhoneState>(part: Part): PhoneState[Part] {
    const stored = localStorage.getItem(this.keyOf(part));
    return stored === null ? newPhoneState[part] : JSON.parse(stored);
  }

  set<Part extends keyof PhoneState>(
    part: Part,
    value: PhoneState[Part],
  ): void {
    const key = this.keyOf(part);
    localStorage.setItem(key, JSON.stringify(value));
    // The browser tells every window but the one that wrote.
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }

  onChange<Part extends keyof PhoneState>(
    part: Part,
    listener: (value: PhoneState[Part]) => void,
  ): Unsubscribe {
    return listen(options =>
      window.addEventListener(
        'storage',
        ({ key }) => key === this.keyOf(part) && listener(this.get(part)),
        options,
      ),
    );
  }

  /** Reports the present value, then each change. */
  follow<Part extends keyof PhoneState>(
    part: Part,
    listener: (value: PhoneState[Part]) => void,
  ): Unsubscribe {
    listener(this.get(part));
    return this.onChange(part, listener);
  }

  /** Where this phone finds the server. */
  get serverUrl(): string {
    return window.location.origin + sitePaths.link + this.linkId();
  }

  async setNetwork(network: NetworkKind): Promise<void> {
    await fetch(sitePaths.cut + this.linkId(), {
      method: network === 'airplane' ? 'PUT' : 'DELETE',
    });
    this.set('network', network);
  }

  dismiss(id: string): void {
    this.set(
      'tray',
      this.get('tray').filter(item => item.id !== id),
    );
  }

  tap({ id, tapId, target }: TrayItem): void {
    this.dismiss(id);
    this.set('inFront', true);
    this.set('tap', { tapId, target });
    this.set('open', true);
  }

  private linkId(): string {
    const id = this.get('linkId') ?? crypto.randomUUID();
    this.set('linkId', id);
    return id;
  }

  private keyOf(part: keyof PhoneState): string {
    return `${this.name}:${part}`;
  }
}

declare global {
  interface Window {
    /** How browser tests, and the console, reach the phone that a page runs on. */
    phone: Phone;
  }
}
