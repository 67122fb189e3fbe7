import type { Letter } from '../inbox/letter';

/** What `npm run dev` tells the panel. */
export interface PanelStatus {
  /** Newest first. */
  letters: Letter[];
  serverUrl: string;
}
