export interface TextSharing {
  copy(text: string): Promise<void>;
  /** The system's share sheet; null where there is none. */
  share: ((text: string) => Promise<void>) | null;
}
