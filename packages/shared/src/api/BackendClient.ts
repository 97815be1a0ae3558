import type { AuthResponse, Credentials, PasswordChange } from '../schemas/auth';
import type { TenantConfig } from '../schemas/config';
import type { ServerEvent } from '../schemas/events';
import type { Insights, InsightsQuery } from '../schemas/insights';
import type { MediaUpload, MediaUploadResult } from '../schemas/media';
import type { RecordTable } from '../schemas/recordBase';
import type { Manifest, TableRecord, WorkingSetPage } from '../schemas/records';
import type { ExportTable, SearchFilter, SearchPage, SearchQuery } from '../schemas/search';
import type { RecordTransition } from '../schemas/transition';
import type { RecordUpsert } from '../schemas/upsert';

/** React Native's FormData reads a file part from its URI, without loading it into JavaScript. */
export interface NativeFormPart {
  uri: string;
  name: string;
  type: string;
}

/** A file to upload. The phone, the browser preview and Node each implement it. */
export interface MediaFile {
  sizeBytes: number;
  readChunk: (offset: number, length: number) => Promise<Uint8Array>;
  toFormPart: () => Promise<Blob | NativeFormPart>;
}

export interface RequestOptions {
  accessToken: string;
  signal?: AbortSignal;
}

export interface UploadOptions extends RequestOptions {
  /** Receives the number of bytes of the file sent so far, earlier attempts included. */
  onProgress?: (sentBytes: number) => void;
}

export type UpsertRequest = RecordUpsert & { idempotencyKey?: string };

export interface TransitionRequest {
  id: string;
  body: RecordTransition;
  idempotencyKey?: string;
}

export interface TaggedResponse<Body> {
  body: Body;
  etag: string | null;
}

export type WorkingSetQuery = { cursor?: string } | { ids: string[] };

export type MediaVariant = 'original' | 'thumbnail';

/** `closed` is the last event of a connection that the client did not close itself. */
export type ConnectionEvent = ServerEvent | { type: 'closed' };

export interface EventConnection {
  /** Asks the server for a `pong` event. Call it only after `ready`. */
  sendPing: () => void;
  close: () => void;
}

/**
 * The backend as the phone sees it. A client holds no session and never repeats a failed call.
 * Calls reject with an `ApiError` when the server refuses them, and with a `TransportError` when no
 * valid answer arrives. An answer that names another id than the request's is not valid.
 */
export interface BackendClient {
  /** True only when a Toeboard server answers. Never rejects. */
  checkHealth: () => Promise<boolean>;

  signIn: (credentials: Credentials) => Promise<AuthResponse>;
  refreshSession: (refreshToken: string) => Promise<AuthResponse>;
  signOut: (refreshToken: string) => Promise<void>;
  /** Ends the user's other sessions. A wrong password is a 400 that names `current_password`. */
  changePassword: (change: PasswordChange, options: RequestOptions) => Promise<void>;

  /** Resolves to null when `etag` is still current. */
  getConfig: (
    etag: string | null,
    options: RequestOptions,
  ) => Promise<TaggedResponse<TenantConfig> | null>;
  /** Resolves to null when `etag` is still current. */
  getManifest: (
    etag: string | null,
    options: RequestOptions,
  ) => Promise<TaggedResponse<Manifest> | null>;
  /** With `ids`, omits the records that do not exist or that the caller may not see. */
  getWorkingSet: (query: WorkingSetQuery, options: RequestOptions) => Promise<WorkingSetPage>;
  getRecord: (table: RecordTable, id: string, options: RequestOptions) => Promise<TableRecord>;
  upsertRecord: (request: UpsertRequest, options: RequestOptions) => Promise<TableRecord>;
  /** Rejects with a `ConflictError` when the transition is no longer valid. */
  transitionRecord: (request: TransitionRequest, options: RequestOptions) => Promise<TableRecord>;

  /** Searches every record of `table` that the caller may see, not only the working set. */
  searchRecords: (
    table: RecordTable,
    query: SearchQuery,
    options: RequestOptions,
  ) => Promise<SearchPage>;
  getInsights: (query: InsightsQuery, options: RequestOptions) => Promise<Insights>;
  /** Resolves to the text of the whole file, which starts with a byte-order mark. */
  exportCsv: (table: ExportTable, filter: SearchFilter, options: RequestOptions) => Promise<string>;

  /** Sends the file in one multipart request. */
  uploadMedia: (
    upload: MediaUpload,
    file: MediaFile,
    options: UploadOptions,
  ) => Promise<MediaUploadResult>;
  /** Sends the file over tus in 1 MiB chunks, starting at the offset that the server holds. */
  uploadMediaResumable: (
    upload: MediaUpload,
    file: MediaFile,
    options: UploadOptions,
  ) => Promise<MediaUploadResult>;
  /** A request to this URL needs the bearer token. */
  getMediaUrl: (mediaId: string, variant: MediaVariant) => string;

  connectEvents: (
    accessToken: string,
    listener: (event: ConnectionEvent) => void,
  ) => EventConnection;
}
