import type { BackendClient, MediaFile, Tenant } from '@toeboard/shared';
import type { Reminder } from '../reminders/reminder';
import type { SessionEndReason } from '../sync/sessionTokens';

export type Unsubscribe = () => void;

/** The part of the API that AsyncStorage and `expo-sqlite/kv-store` share. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** Keys hold only letters, digits, `.`, `-` and `_`. Values stay under 2 KB. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface StoredFile {
  relativePath: string;
  sizeBytes: number;
}

/** Files under the document directory. Paths are relative, because iOS moves that directory. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` to `relativePath`, creating its directories. */
  importFile: (sourceUri: string, relativePath: string) => Promise<StoredFile>;
  /** Deletes a camera, gallery or image-processing output. A missing file is not an error. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** A URI for displaying the file during this run of the app. Never persist it. */
  getUri: (relativePath: string) => string;
  /** Resolves to null when the file does not exist. */
  openMediaFile: (relativePath: string) => Promise<MediaFile | null>;
  /** Lists the files directly inside `directory`. A missing directory is empty. */
  listFiles: (directory: string) => Promise<StoredFile[]>;
  /** A missing file is not an error. */
  deleteFile: (relativePath: string) => Promise<void>;
  getAvailableBytes: () => Promise<number>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Calls `listener` after each change. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

/** Keeps the screen on. Neither function throws. */
export interface WakeLock {
  acquire: () => void;
  release: () => void;
}

export interface ImageCache {
  clear: () => Promise<void>;
}

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
  /** Identifies a remote photo in the image cache. */
  cacheKey?: string;
}

/** Writes files for the system's share sheet. A share also resolves when the user cancels it. */
export interface FileSharing {
  /** Resolves to a JPEG data URI of the photo, reduced to at most `longEdgePixels`. */
  encodePhoto: (source: PhotoSource, longEdgePixels: number) => Promise<string>;
  /** Shares nothing if `signal` aborts while the PDF is rendered. */
  sharePdf: (fileName: string, html: string, signal: AbortSignal) => Promise<void>;
  /** Writes `text` as UTF-8. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
}

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  id: string;
  /** The device time of delivery. Null delivers it at once. */
  timeMs: number | null;
  /** JSON that the system stores and does not show. */
  data: Record<string, unknown>;
}

export interface ExistingNotification {
  id: string;
  data: unknown;
  isDelivered: boolean;
}

/** The system's local notifications. */
export interface Notifications {
  /** Creates or renames Android's channel, which must exist before a prompt or a notification. */
  setChannelName: (name: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  /** Lists those that are scheduled, and those that are delivered and still shown. */
  listNotifications: () => Promise<ExistingNotification[]>;
  removeNotification: (notification: ExistingNotification) => Promise<void>;
  /** Calls `listener` once with the `data` of each tap, including a tap that launched the app. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
}

export interface ReminderContext {
  terminology: Tenant['terminology'] | undefined;
  endReason: SessionEndReason | null;
}

/** Writes the text of reminders in the app's current language. */
export interface ReminderTranslator {
  describeReminder: (reminder: Reminder, context: ReminderContext) => NotificationText;
  getChannelName: () => string;
  /** Calls `listener` whenever the language may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Clock {
  getTimeMs: () => number;
  /** Returns a function that cancels the timer. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}

/** What the store and the sync engine need from their platform. */
export interface RuntimeDependencies {
  backend: BackendClient;
  secureStore: SecureStore;
  /** Holds the only copy of the queue and the drafts. Its `multiSet` must be atomic. */
  durableStore: KeyValueStore;
  /** Holds the records and the configuration, which can be fetched again. */
  cacheStore: KeyValueStore;
  files: FileStore;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  wakeLock: WakeLock;
  imageCache: ImageCache;
  sharing: FileSharing;
  notifications: Notifications;
  reminderTranslator: ReminderTranslator;
  clock: Clock;
  /** Returns a random UUID in lower case. */
  generateId: () => string;
  /** Returns a random number in [0, 1), as `Math.random` does. */
  generateRandom: () => number;
  /** Receives each unexpected error from which the runtime recovered. */
  logError: (error: unknown) => void;
}
