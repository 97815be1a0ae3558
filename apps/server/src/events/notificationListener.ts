import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { getConnectionConfig, ignoreErrorEvents } from '../db/database';
import { NOTIFICATION_CHANNEL, notificationSchema, type Notification } from './notifications';

const RECONNECT_DELAY_MS = 500;

export interface NotificationHandler {
  handleConnect: () => void;
  /** Notifications are lost from this call until the next `handleConnect`. */
  handleDisconnect: () => void;
  handleNotification: (notification: Notification) => void;
}

/** Keeps one LISTEN connection open, and reconnects it whenever it ends. */
export class NotificationListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly handler: NotificationHandler,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Never rejects: a failed attempt ends its client, which schedules the next attempt. */
  async connect(): Promise<void> {
    const client = new pg.Client(getConnectionConfig(this.databaseUrl));
    this.client = client;
    ignoreErrorEvents(client);
    client.on('notification', ({ payload }) => this.handlePayload(payload ?? ''));
    client.once('end', () => this.handleEnd());
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
      this.handler.handleConnect();
    } catch (error) {
      this.logger.warn({ err: error }, 'LISTEN connection failed');
      await client.end();
    }
  }

  async close(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private handlePayload(payload: string): void {
    try {
      this.handler.handleNotification(notificationSchema.parse(JSON.parse(payload)));
    } catch (error) {
      this.logger.warn({ err: error }, 'ignored a malformed notification');
    }
  }

  private handleEnd(): void {
    if (this.isStopped) return;
    this.logger.warn('LISTEN connection ended; reconnecting');
    this.handler.handleDisconnect();
    this.reconnectTimer = setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
  }
}
