import { EventEmitter } from 'eventemitter3';
import type {
  Clock,
  ExistingNotification,
  NotificationPermission,
  NotificationRequest,
  Notifications,
  Unsubscribe,
} from '../../../apps/mobile/src/store/dependencies';

export type FakeNotification = NotificationRequest & { timeMs: number };

/** The part of the operating system's state that outlives the app. */
export interface NotificationCenterState {
  permission: NotificationPermission;
  notifications: FakeNotification[];
}

/** A notification counts as delivered once `clock` has reached its time. */
export class FakeNotifications implements Notifications {
  /** The user's answer to the system's prompt. */
  answerPrompt: () => NotificationPermission = () => 'granted';
  /** While set, every asynchronous call rejects with it. */
  failure: Error | null = null;
  /** Simulates an inexact alarm on Android. */
  deliveryDelayMs = 0;
  channelName: string | null = null;
  callCount = 0;
  private tappedNotification: FakeNotification | null = null;
  private readonly events = new EventEmitter<'change' | 'tap'>();

  constructor(
    private readonly clock: Clock,
    private state: NotificationCenterState = { permission: 'granted', notifications: [] },
  ) {}

  readonly getState = (): NotificationCenterState => this.state;

  readonly subscribeToState = (listener: () => void): Unsubscribe => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  /** Earliest first. */
  listScheduled(): FakeNotification[] {
    return this.state.notifications
      .filter((notification) => !this.isDelivered(notification))
      .sort((first, second) => first.timeMs - second.timeMs);
  }

  listDelivered(): FakeNotification[] {
    return this.state.notifications.filter((notification) => this.isDelivered(notification));
  }

  /** Simulates a change in the device settings. */
  setPermission(permission: NotificationPermission): void {
    this.updateState({ permission });
  }

  tapNotification(notification: FakeNotification): void {
    if (this.isDelivered(notification)) this.replaceNotification(notification);
    this.tappedNotification = notification;
    this.events.emit('tap');
  }

  async setChannelName(name: string): Promise<void> {
    this.recordCall();
    this.channelName = name;
  }

  async getPermission(): Promise<NotificationPermission> {
    this.recordCall();
    return this.state.permission;
  }

  /** As on Android, the prompt appears only when a channel exists. */
  async requestPermission(): Promise<NotificationPermission> {
    if ((await this.getPermission()) === 'undetermined' && this.channelName !== null) {
      this.setPermission(this.answerPrompt());
    }
    return this.state.permission;
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    this.recordCall();
    const timeMs = request.timeMs ?? this.clock.getTimeMs();
    const previous = this.findNotification(request.id, request.timeMs === null);
    this.replaceNotification(previous, { ...request, timeMs });
  }

  async listNotifications(): Promise<ExistingNotification[]> {
    this.recordCall();
    return this.state.notifications.map((notification) => ({
      id: notification.id,
      data: notification.data,
      isDelivered: this.isDelivered(notification),
    }));
  }

  async removeNotification({ id, isDelivered }: ExistingNotification): Promise<void> {
    this.recordCall();
    this.replaceNotification(this.findNotification(id, isDelivered));
  }

  subscribeToTaps(listener: (data: unknown) => void): Unsubscribe {
    const consumeTap = (): void => {
      const notification = this.tappedNotification;
      this.tappedNotification = null;
      if (notification) listener(notification.data);
    };
    this.events.on('tap', consumeTap);
    consumeTap();
    return () => this.events.off('tap', consumeTap);
  }

  private recordCall(): void {
    this.callCount += 1;
    if (this.failure) throw this.failure;
  }

  private isDelivered({ timeMs }: FakeNotification): boolean {
    return timeMs + this.deliveryDelayMs <= this.clock.getTimeMs();
  }

  private findNotification(id: string, isDelivered: boolean): FakeNotification | undefined {
    const notifications = isDelivered ? this.listDelivered() : this.listScheduled();
    return notifications.find((notification) => notification.id === id);
  }

  private replaceNotification(previous?: FakeNotification, next?: FakeNotification): void {
    const others = this.state.notifications.filter((notification) => notification !== previous);
    this.updateState({ notifications: next ? [...others, next] : others });
  }

  private updateState(changes: Partial<NotificationCenterState>): void {
    this.state = { ...this.state, ...changes };
    this.events.emit('change');
  }
}
