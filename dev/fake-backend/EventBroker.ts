import {
  ApiError,
  canViewRecord,
  type ConnectionEvent,
  type EventConnection,
  type RuleContext,
  type TableRecord,
} from '@toeboard/shared';
import { EventEmitter } from 'eventemitter3';
import type { FakeNetwork } from './FakeNetwork';
import type { SessionStore } from './SessionStore';

interface BrokerEvents {
  recordChanged: [tableRecord: TableRecord, previous: TableRecord];
  accessChanged: [];
}

/** Without timers, a connection notices that its token expired at its next event or ping. */
export class EventBroker {
  private readonly emitter = new EventEmitter<BrokerEvents>();

  constructor(
    private readonly network: FakeNetwork,
    private readonly sessions: SessionStore,
  ) {}

  /** A user who could see `previous` is told too, so that their phone drops the record. */
  publishChange(tableRecord: TableRecord, previous = tableRecord): void {
    this.emitter.emit('recordChanged', tableRecord, previous);
  }

  /** Closes each connection that is unreachable or whose token is no longer accepted. */
  closeInvalidConnections(): void {
    this.emitter.emit('accessChanged');
  }

  openConnection(accessToken: string, listener: (event: ConnectionEvent) => void): EventConnection {
    const fault = this.network.takeFault('connectEvents');
    // With `drop_response` the socket is dead: it stays open and delivers nothing.
    let isListening = fault?.type !== 'drop_response';

    const sendEvent = (event: ConnectionEvent): void => {
      void Promise.resolve().then(() => {
        if (!isListening) return;
        if (event.type === 'closed') close();
        listener(event);
      });
    };
    const verifyAccess = (): RuleContext | null => {
      const context = fault ? null : this.findContext(accessToken);
      if (!context) sendEvent({ type: 'closed' });
      return context;
    };
    const sendChange = (tableRecord: TableRecord, previous: TableRecord): void => {
      const context = verifyAccess();
      if (!context) return;
      const { actor, config } = context;
      if (![tableRecord, previous].some((copy) => canViewRecord(actor, config.tenant, copy)))
        return;
      sendEvent({
        type: 'record_changed',
        record_type: tableRecord.table,
        record_id: tableRecord.record.id,
      });
    };
    const sendPing = (): void => {
      if (verifyAccess()) sendEvent({ type: 'pong' });
    };
    const close = (): void => {
      isListening = false;
      this.emitter.off('recordChanged', sendChange).off('accessChanged', verifyAccess);
    };

    this.emitter.on('recordChanged', sendChange).on('accessChanged', verifyAccess);
    if (verifyAccess()) sendEvent({ type: 'ready' });
    return { sendPing, close };
  }

  private findContext(accessToken: string): RuleContext | null {
    if (!this.network.isReachable) return null;
    try {
      return this.sessions.authenticateRequest(accessToken);
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  }
}
