import { noop } from 'es-toolkit';
import type { ReadinessCheck } from '../../device/readiness';
import { hasForegrounded } from '../../stores/connectionStore';
import type { Context, Runner } from '../context';

/** Keeps track of the system settings that could silence an alert. */
export class ReadinessMonitor implements Runner {
  constructor(private readonly context: Context) {}

  run() {
    const { stores, device } = this.context;
    this.refresh();
    return [
      stores.connection.subscribe(
        (current, previous) =>
          hasForegrounded(current, previous) && this.refresh(),
      ),
      device.readiness.onChange?.(() => this.refresh()) ?? noop,
    ];
  }

  async fix(check: ReadinessCheck) {
    await this.context.device.readiness.fix(check);
    await this.refresh();
  }

  private refresh() {
    const { stores, device } = this.context;
    return device.readiness
      .report()
      .then(readiness => stores.notifications.setState({ readiness }), noop);
  }
}
