import type { BackendClient } from '@toeboard/shared';
import { EventEmitter } from 'eventemitter3';
import { createReminderTranslator } from '../../../apps/mobile/src/i18n/createReminderTranslator';
import { createPreferenceStore } from '../../../apps/mobile/src/preferences/createPreferenceStore';
import { createRuntime, type Runtime } from '../../../apps/mobile/src/store/createRuntime';
import type {
  Clock,
  RuntimeDependencies,
  Unsubscribe,
} from '../../../apps/mobile/src/store/dependencies';
import { systemClock } from '../../../apps/mobile/src/store/systemClock';
import { FakeLocaleSource } from '../device/FakeLocaleSource';
import { FakePreferenceStorage } from '../device/FakePreferenceStorage';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeNotifications } from './FakeNotifications';
import { FakeSecureStore } from './FakeSecureStore';
import { interceptCalls, type CallInterceptor } from './interceptCalls';

export interface FakePhoneOptions {
  backend: BackendClient;
  clock?: Clock;
  generateId?: () => string;
  /** Wraps each asynchronous storage, file and backend call. */
  interceptor?: CallInterceptor;
}

type PhoneEvent = 'connectivity' | 'lifecycle';

/** An in-memory phone. Its storage outlives each runtime that `launchApp` creates on it. */
export class FakePhone {
  readonly secureStore = new FakeSecureStore();
  readonly durableStore = new FakeKeyValueStore();
  readonly cacheStore = new FakeKeyValueStore();
  readonly files = new FakeFileStore();
  readonly sharing = new FakeFileSharing();
  readonly notifications: FakeNotifications;
  readonly loggedErrors: unknown[] = [];
  /** Sets the language of reminders. */
  readonly preferences = createPreferenceStore({
    storage: new FakePreferenceStorage(),
    localeSource: new FakeLocaleSource(),
    logError: (error) => this.loggedErrors.push(error),
  });
  isWakeLockHeld = false;
  imageCacheClearCount = 0;
  private isNetworkOnline = true;
  private isForeground = true;
  private readonly events = new EventEmitter<PhoneEvent>();
  private readonly options: FakePhoneOptions;
  private runningApp: Runtime | null = null;

  constructor(options: FakePhoneOptions) {
    this.options = options;
    this.notifications = new FakeNotifications(options.clock ?? systemClock);
  }

  /** Sets what NetInfo reports. Whether the backend is reachable is a separate matter. */
  setNetworkOnline(isOnline: boolean): void {
    this.isNetworkOnline = isOnline;
    this.events.emit('connectivity', isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.events.emit('lifecycle', isForeground);
  }

  /** Kills the running app, if any, and returns a new runtime that has not been started. */
  launchApp(): Runtime {
    this.killApp();
    const { interceptor } = this.options;
    const runtime = createRuntime(
      this.buildDependencies((callName, call) => {
        const callIfRunning = (): Promise<unknown> =>
          this.runningApp === runtime ? call() : new Promise(() => undefined);
        return interceptor && this.runningApp === runtime
          ? interceptor(callName, callIfRunning)
          : callIfRunning();
      }),
    );
    this.runningApp = runtime;
    return runtime;
  }

  /** Ends the app without warning: from now on, its calls have no effect and never return. */
  killApp(): void {
    const runtime = this.runningApp;
    this.runningApp = null;
    void runtime?.stop();
  }

  private subscribeToEvent(event: PhoneEvent, listener: (value: boolean) => void): Unsubscribe {
    this.events.on(event, listener);
    return () => this.events.off(event, listener);
  }

  private buildDependencies(interceptor: CallInterceptor): RuntimeDependencies {
    const { backend, clock = systemClock, generateId = () => crypto.randomUUID() } = this.options;
    return {
      backend: interceptCalls('backend', backend, interceptor, ['getMediaUrl', 'connectEvents']),
      secureStore: interceptCalls('secureStore', this.secureStore, interceptor),
      durableStore: interceptCalls('durableStore', this.durableStore, interceptor),
      cacheStore: interceptCalls('cacheStore', this.cacheStore, interceptor),
      files: interceptCalls('files', this.files, interceptor, ['getUri']),
      connectivity: {
        subscribe: (listener) => {
          listener(this.isNetworkOnline);
          return this.subscribeToEvent('connectivity', listener);
        },
      },
      lifecycle: {
        isForeground: () => this.isForeground,
        subscribe: (listener) => this.subscribeToEvent('lifecycle', listener),
      },
      wakeLock: {
        acquire: () => (this.isWakeLockHeld = true),
        release: () => (this.isWakeLockHeld = false),
      },
      imageCache: {
        clear: async () => {
          this.imageCacheClearCount += 1;
        },
      },
      sharing: this.sharing,
      notifications: this.notifications,
      reminderTranslator: createReminderTranslator(this.preferences),
      clock,
      generateId,
      generateRandom: () => 0.5,
      logError: (error) => this.loggedErrors.push(error),
    };
  }
}
