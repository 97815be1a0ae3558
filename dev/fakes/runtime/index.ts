export * from './FakeClock';
export * from './FakeFileStore';
export * from './FakeKeyValueStore';
export * from './FakePhone';
