import {
  mediaUploadResultSchema,
  tenantConfigSchema,
  type AuthResponse,
  type BackendClient,
  type ConnectionEvent,
  type Credentials,
  type EventConnection,
  type ExportTable,
  type Insights,
  type InsightsQuery,
  type Manifest,
  type MediaFile,
  type MediaUpload,
  type MediaUploadResult,
  type PasswordChange,
  type RecordTable,
  type RequestOptions,
  type RuleContext,
  type SearchFilter,
  type SearchPage,
  type SearchQuery,
  type TableRecord,
  type TaggedResponse,
  type TenantConfig,
  type TransitionRequest,
  type UploadOptions,
  type UpsertRequest,
  type WorkingSetPage,
  type WorkingSetQuery,
} from '@toeboard/shared';
import type { FakeEnvironment } from './environment';
import { EventBroker } from './EventBroker';
import { exportCsv } from './exportCsv';
import { FakeNetwork, type RequestHandler } from './FakeNetwork';
import type { MethodName } from './faults';
import { getInsights } from './insights';
import { copyJson, tagResponse } from './json';
import { MediaStore } from './MediaStore';
import { RecordStore } from './RecordStore';
import { searchRecords } from './search';
import { SessionStore } from './SessionStore';
import { TenantStore } from './TenantStore';

/** Routes each client call through the fake network to a store. `FakeBackend` adds the controls. */
export class InMemoryBackend implements BackendClient {
  protected readonly network = new FakeNetwork();
  protected readonly media = new MediaStore();
  protected readonly tenants: TenantStore;
  protected readonly sessions: SessionStore;
  protected readonly events: EventBroker;
  protected readonly records: RecordStore;

  constructor(environment: FakeEnvironment) {
    this.tenants = new TenantStore(environment);
    this.sessions = new SessionStore(environment, this.tenants);
    this.events = new EventBroker(this.network, this.sessions);
    this.records = new RecordStore(this.media, (tableRecord, previous) =>
      this.events.publishChange(tableRecord, previous),
    );
  }

  checkHealth(): Promise<boolean> {
    return this.network.sendRequest('checkHealth', () => true).catch(() => false);
  }

  signIn(credentials: Credentials): Promise<AuthResponse> {
    return this.network.sendRequest('signIn', () => this.sessions.signIn(credentials));
  }

  refreshSession(refreshToken: string): Promise<AuthResponse> {
    return this.network.sendRequest('refreshSession', () =>
      this.sessions.refreshSession(refreshToken),
    );
  }

  signOut(refreshToken: string): Promise<void> {
    return this.network.sendRequest('signOut', () => {
      this.sessions.revokeSession(refreshToken);
      this.events.closeInvalidConnections();
    });
  }

  changePassword(change: PasswordChange, options: RequestOptions): Promise<void> {
    return this.sendUserRequest('changePassword', options, () => {
      this.sessions.changePassword(options.accessToken, change);
      this.events.closeInvalidConnections();
    });
  }

  getConfig(
    etag: string | null,
    options: RequestOptions,
  ): Promise<TaggedResponse<TenantConfig> | null> {
    // Parsing puts the keys in the schema's order, as the HTTP client does.
    return this.sendUserRequest('getConfig', options, ({ config }) =>
      tagResponse(tenantConfigSchema.parse(config), etag),
    );
  }

  getManifest(
    etag: string | null,
    options: RequestOptions,
  ): Promise<TaggedResponse<Manifest> | null> {
    return this.sendUserRequest('getManifest', options, (context) =>
      tagResponse(this.records.getManifest(context), etag),
    );
  }

  getWorkingSet(query: WorkingSetQuery, options: RequestOptions): Promise<WorkingSetPage> {
    return this.sendUserRequest('getWorkingSet', options, (context) =>
      this.records.getWorkingSet(query, context),
    );
  }

  getRecord(table: RecordTable, id: string, options: RequestOptions): Promise<TableRecord> {
    return this.sendUserRequest('getRecord', options, (context) =>
      this.records.getRecord(table, id, context),
    );
  }

  upsertRecord(request: UpsertRequest, options: RequestOptions): Promise<TableRecord> {
    return this.sendUserRequest('upsertRecord', options, (context) =>
      this.records.upsertRecord(copyJson(request), context),
    );
  }

  transitionRecord(request: TransitionRequest, options: RequestOptions): Promise<TableRecord> {
    return this.sendUserRequest('transitionRecord', options, (context) =>
      this.records.transitionRecord(copyJson(request), context),
    );
  }

  searchRecords(
    table: RecordTable,
    query: SearchQuery,
    options: RequestOptions,
  ): Promise<SearchPage> {
    return this.sendUserRequest('searchRecords', options, (context) =>
      searchRecords(this.records.listRecords(), table, query, context),
    );
  }

  getInsights(query: InsightsQuery, options: RequestOptions): Promise<Insights> {
    return this.sendUserRequest('getInsights', options, (context) =>
      getInsights(this.records.listRecords(), query, context),
    );
  }

  exportCsv(table: ExportTable, filter: SearchFilter, options: RequestOptions): Promise<string> {
    return this.sendUserRequest('exportCsv', options, (context) =>
      exportCsv(this.records.listRecords(), table, filter, context),
    );
  }

  uploadMedia(
    upload: MediaUpload,
    file: MediaFile,
    options: UploadOptions,
  ): Promise<MediaUploadResult> {
    return this.sendFile('uploadMedia', upload, file, options);
  }

  uploadMediaResumable(
    upload: MediaUpload,
    file: MediaFile,
    options: UploadOptions,
  ): Promise<MediaUploadResult> {
    return this.sendFile('uploadMediaResumable', upload, file, options);
  }

  /** Returns a data URL. The thumbnail variant is the original file. */
  readonly getMediaUrl: BackendClient['getMediaUrl'] = (mediaId) => this.media.getUrl(mediaId);

  connectEvents(accessToken: string, listener: (event: ConnectionEvent) => void): EventConnection {
    return this.events.openConnection(accessToken, listener);
  }

  private sendUserRequest<Result>(
    methodName: MethodName,
    { accessToken, signal }: RequestOptions,
    getResult: (context: RuleContext) => Result,
  ): Promise<Result> {
    const handleRequest = (): Result => getResult(this.sessions.authenticateRequest(accessToken));
    return this.network.sendRequest(methodName, handleRequest, signal);
  }

  private sendFile(
    methodName: 'uploadMedia' | 'uploadMediaResumable',
    upload: MediaUpload,
    file: MediaFile,
    { accessToken, signal, onProgress }: UploadOptions,
  ): Promise<MediaUploadResult> {
    const isResumable = methodName === 'uploadMediaResumable';
    const handleRequest: RequestHandler<MediaUploadResult> = async (sendBytes) => {
      const context = this.sessions.authenticateRequest(accessToken);
      const transfer = { upload, file, isResumable, onProgress, sendBytes };
      const storedFile = await this.media.receiveFile(transfer, context);
      this.records.attachUploadedFile(storedFile.id, context.now);
      return mediaUploadResultSchema.parse(storedFile);
    };
    return this.network.sendRequest(methodName, handleRequest, signal);
  }
}
