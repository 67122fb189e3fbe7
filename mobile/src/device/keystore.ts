/** Holds one secret. `read` rejects when the store is locked or failing, and gives null only when it is empty. */
export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
