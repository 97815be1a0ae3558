import { afterEach, describe, expect, it, vi } from 'vitest';
import getConfig from '../../apps/mobile/app.config';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('APP_VARIANT', () => {
  it.each([
    [undefined, 'Toeboard', 'app.toeboard.mobile'],
    ['development', 'Toeboard Dev', 'app.toeboard.mobile.dev'],
  ])('%s builds %s as %s', (variant, name, applicationId) => {
    vi.stubEnv('APP_VARIANT', variant);

    expect(getConfig()).toMatchObject({
      name,
      ios: { bundleIdentifier: applicationId },
      android: { package: applicationId },
    });
  });

  it('throws on an unknown value', () => {
    vi.stubEnv('APP_VARIANT', 'dev');

    expect(getConfig).toThrow('APP_VARIANT');
  });
});

describe('APP_BUILD_NUMBER', () => {
  it('numbers the build on both platforms', () => {
    vi.stubEnv('APP_BUILD_NUMBER', '17');

    expect(getConfig()).toMatchObject({ ios: { buildNumber: '17' }, android: { versionCode: 17 } });
  });

  it.each(['', '0', '1.2', 'latest'])('throws on %j', (buildNumber) => {
    vi.stubEnv('APP_BUILD_NUMBER', buildNumber);

    expect(getConfig).toThrow('APP_BUILD_NUMBER');
  });
});

describe('EXPO_PUBLIC_API_URL', () => {
  it.each([undefined, 'http://toeboard.example.com'])(
    'fails a release build if it is %s',
    (url) => {
      vi.stubEnv('NODE_ENV', 'production');
      vi.stubEnv('EXPO_PUBLIC_API_URL', url);

      expect(getConfig).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});
