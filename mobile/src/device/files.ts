export interface FileInfo {
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A picker's result. Its `uri` is temporary. */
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
   * Returns the HTTP status, and stores the file only for a complete 200 response. Rejects
   * on a network error.
   */
  download(key: string, download: Download): Promise<number>;
  /** A URI for `Image`, or null if there is no such file. */
  uriOf(key: string): Promise<string | null>;
  /** Adds the file to a multipart form, as its field `file`. */
  appendTo(form: FormData, key: string, info: FileInfo): Promise<void>;
  /** Opens the file in the system's viewer, or saves it to the browser's downloads. */
  open(key: string, info: Omit<FileInfo, 'sizeBytes'>): Promise<void>;
  keys(): Promise<string[]>;
  /** Ignores keys that have no file. */
  remove(keys: string[]): Promise<void>;
}
