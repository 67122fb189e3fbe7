export interface InboxEntry {
  to: string;
  text: string;
  code: string | null;
  at: string;
}

export interface SampleAccount {
  role: string;
  displayName: string;
  identifier: string;
}

/** What `npm run dev` tells the panel. */
export interface PanelStatus {
  /** Newest first. */
  inbox: InboxEntry[];
  /** Null until the sample organization is ready. */
  accounts: SampleAccount[] | null;
}
