export interface FileInfo {
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A file that the system lends for a short while. */
export interface PickedFile extends FileInfo {
  uri: string;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** `total` is null when the server does not state it. */
  onProgress?(received: number, total: number | null): void;
}

/** The app's own files. A key is made of letters, digits and hyphens, and lasts across restarts. */
export interface FileStore {
  keep(key: string, file: PickedFile): Promise<void>;
  /**
   * Gives the HTTP status, and stores the file only if that is 200 and all of it came.
   * Rejects when the network fails.
   */
  download(key: string, download: Download): Promise<number>;
  /** An address that `Image` can show; null if there is no such file. */
  uriOf(key: string): Promise<string | null>;
  /** Adds the file to a multipart form, as its field `file`. */
  appendTo(form: FormData, key: string, info: FileInfo): Promise<void>;
  /** Hands the file, under its name, to the system's viewer or the browser's downloads. */
  open(key: string, info: Omit<FileInfo, 'sizeBytes'>): Promise<void>;
  keys(): Promise<string[]>;
  /** Keys with no file are passed over. */
  remove(keys: string[]): Promise<void>;
}
