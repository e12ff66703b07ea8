export interface HttpRequest {
  method: string;
  /** With no query. */
  path: string;
  /** The parsed JSON, if there was any. */
  body: unknown;
}

export interface HttpReply {
  /** Only codes that Android's server knows: it drops the connection for others. */
  status: 200 | 400 | 403 | 404 | 500 | 503;
  type: string;
  body: string;
}

/** Where uploads lie until they are imported. */
export interface UploadStore {
  /** Makes an empty file under a name of the store's own choice, and gives its path. */
  create(): string;
  /** Resolves with the file's new size in bytes. */
  append(path: string, base64: string): Promise<number>;
  /** Never throws. */
  remove(path: string): void;
  /** Counts what the system would clear to make room. It can be slow. */
  freeBytes(): Promise<number>;
  /** Only what is empty at this moment. */
  emptyBytes(): number;
}

/** `stopped` is for an upload that began before the receiver was last closed. */
export type UploadProblem = 'too-large' | 'no-storage' | 'broken-off' | 'stopped' | 'unsaved';

export interface ImportOutcome {
  added: boolean;
  /** In the listener's words. */
  message: string;
}

export interface Upload {
  id: string;
  name: string;
  state: 'receiving' | 'importing' | 'done' | 'failed';
  /** How much has arrived, in steps of 10, so that a screen reader on its row is not flooded. */
  percent: number;
  /** The result of one that is done or has failed. */
  message: string;
}

export type PageWords = Record<
  | 'language'
  | 'title'
  | 'intro'
  | 'drop'
  | 'choose'
  | 'formats'
  | 'uploads'
  | 'none'
  | 'waiting'
  | 'sending'
  | 'reconnecting'
  | 'importing'
  | 'sent'
  | 'done'
  | 'failed'
  | 'noFiles'
  | 'unreadable'
  | 'unreachable'
  | 'outdated',
  string
>;

/** CSS colours. */
export type PageColors = Record<
  | 'background'
  | 'surface'
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'onAccent'
  | 'tint'
  | 'outline'
  | 'error'
  | 'success',
  string
>;

export interface PageContent {
  words: PageWords;
  colors: { light: PageColors; dark: PageColors };
}

export interface UploadPorts {
  store: UploadStore;
  maxBytes: number;
  /** Takes the file over: it moves or removes it. */
  importFile(file: { name: string; path: string }): Promise<ImportOutcome>;
  describeProblem(problem: UploadProblem): string;
  /** An upload has begun or changed. */
  onUpload(upload: Upload): void;
  /** An upload has failed before its import. */
  onProblem(upload: Upload): void;
}

export interface ReceiverOptions extends UploadPorts {
  page: PageContent;
  /** Unguessable. Only the page holds it, and a browser lets no other site read the page. */
  token: string;
  /** The receiver has closed itself. */
  onIdle(): void;
  isInBackground(): boolean;
  onForeground(listener: () => void): () => void;
}

export interface Receiver {
  /** Never rejects. */
  handle(request: HttpRequest): Promise<HttpReply>;
  /** Discards unfinished uploads. Imports that have begun go on. */
  close(): void;
}
