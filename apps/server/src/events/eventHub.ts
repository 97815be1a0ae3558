import {
  createApiError,
  isInAudience,
  type ApiError,
  type RecordAudience,
  type ServerEvent,
} from '@toeboard/shared';
import {
  createAccountDisabledError,
  createSessionEndedError,
  loadSession,
  type Session,
} from '../auth/session';
import type { TokenClaims } from '../auth/tokens';
import { loadTenantConfig } from '../config/configCache';
import type { Dependencies } from '../dependencies';
import type { NotificationHandler } from './notificationListener';
import type { Notification } from './notifications';

export interface Subscriber {
  sendEvent: (event: ServerEvent) => void;
  closeWithError: (error: unknown) => void;
}

function createInterruptedError(): ApiError {
  return createApiError('service_unavailable', 'event delivery is interrupted');
}

/**
 * Delivers notifications to this process's subscribers. Operations run one at a time, and
 * PostgreSQL sends notifications in commit order, so a change of role, modules or session takes
 * effect before any record change that was committed after it.
 */
export class EventHub implements NotificationHandler {
  private readonly sessionBySubscriber = new Map<Subscriber, Session>();
  private readonly pendingSubscribers = new Set<Subscriber>();
  private lastOperation = Promise.resolve();
  private isConnected = false;
  /** Rises whenever a session that was loaded earlier may have become stale. */
  private accessVersion = 0;

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * From `ready` on, the subscriber either gets every event that it may see, or is closed. Its
   * session loads outside the queue, so that a burst of connections delays no event.
   */
  addSubscriber(subscriber: Subscriber, claims: TokenClaims): void {
    const { accessVersion } = this;
    this.pendingSubscribers.add(subscriber);
    loadSession(this.dependencies, claims).then(
      (session) =>
        this.enqueueOperation(() => {
          if (!this.pendingSubscribers.delete(subscriber)) return;
          if (accessVersion === this.accessVersion) this.activateSubscriber(subscriber, session);
          else this.addSubscriber(subscriber, claims);
        }),
      (error: unknown) => subscriber.closeWithError(error),
    );
  }

  removeSubscriber(subscriber: Subscriber): void {
    this.enqueueOperation(() => {
      this.pendingSubscribers.delete(subscriber);
      this.sessionBySubscriber.delete(subscriber);
    });
  }

  handleConnect(): void {
    this.isConnected = true;
    this.accessVersion += 1;
  }

  /** A phone refreshes when it reconnects, which covers the events that it missed. */
  handleDisconnect(): void {
    this.isConnected = false;
    this.closeAllSubscribers(createInterruptedError());
  }

  handleNotification(notification: Notification): void {
    if (notification.type !== 'record_changed') this.accessVersion += 1;
    this.enqueueOperation(() => {
      switch (notification.type) {
        case 'record_changed':
          return this.sendRecordChanged(notification.record_id, notification.audience);
        case 'config_changed':
          return this.reloadSessions(notification.tenant_id);
        case 'session_ended':
          return this.closeSession(notification.session_id);
      }
    });
  }

  /** After a failed operation the cached roles may be stale, so no subscriber is kept. */
  private enqueueOperation(operation: () => void | Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch((error: unknown) => this.closeAllSubscribers(error));
  }

  private activateSubscriber(subscriber: Subscriber, session: Session): void {
    if (!this.isConnected) return subscriber.closeWithError(createInterruptedError());
    this.sessionBySubscriber.set(subscriber, session);
    subscriber.sendEvent({ type: 'ready' });
  }

  private sendRecordChanged(recordId: string, audience: RecordAudience): void {
    const event: ServerEvent = {
      type: 'record_changed',
      record_type: audience.table,
      record_id: recordId,
    };
    for (const [subscriber, { user, config }] of this.sessionBySubscriber) {
      if (isInAudience(user, config.tenant, audience)) subscriber.sendEvent(event);
    }
  }

  /** The configuration lists every user's role and state, so one query updates the whole tenant. */
  private async reloadSessions(tenantId: string): Promise<void> {
    const entries = [...this.sessionBySubscriber].filter(
      ([, session]) => session.user.tenant_id === tenantId,
    );
    if (entries.length === 0) return;
    const config = await loadTenantConfig(this.dependencies.database, tenantId);
    const userById = new Map(config.users.map((user) => [user.id, user]));
    for (const [subscriber, session] of entries) {
      const user = { ...session.user, ...userById.get(session.user.id) };
      if (user.active) this.sessionBySubscriber.set(subscriber, { ...session, user, config });
      else subscriber.closeWithError(createAccountDisabledError());
    }
  }

  private closeSession(sessionId: string): void {
    for (const [subscriber, session] of this.sessionBySubscriber) {
      if (session.id === sessionId) subscriber.closeWithError(createSessionEndedError());
    }
  }

  private closeAllSubscribers(error: unknown): void {
    for (const subscriber of this.sessionBySubscriber.keys()) subscriber.closeWithError(error);
  }
}
