import type { Unsubscribe } from './unsubscribe';

export interface BackgroundStatus {
  sharing: boolean;
  title: string;
  body: string;
  /** The label of the action that ends duty; null while off duty. */
  offDutyLabel: string | null;
}

/** The notification of Android's foreground service. */
export interface Background {
  show(status: BackgroundStatus): void;
  onGoOffDuty(listener: () => void): Unsubscribe;
}
