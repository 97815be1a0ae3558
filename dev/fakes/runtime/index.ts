export * from './FakeClock';
export * from './FakeFileStore';
export * from './FakeKeyValueStore';
export * from './FakePhone';
export type { CallInterceptor } from './interceptCalls';
