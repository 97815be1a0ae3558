import { expect, it } from 'vitest';
import mobilePackage from '../../apps/mobile/package.json';
import { listIosSourceBuilds } from './introspection';

// With this flag, Reanimated 4.5.1 drops a final value that JavaScript has not read within 2 s. The
// gallery pauses JavaScript as the keyboard closes, so a form's footer would return to mid-screen.
it('disables the flag that reverts an animation that ends while JavaScript is paused', () => {
  expect(mobilePackage.reanimated.staticFeatureFlags).toMatchObject({
    FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS: false,
  });
});

it('builds Reanimated from source on iOS, because its precompiled framework ignores flags', () => {
  expect(listIosSourceBuilds()).toContain('react-native-reanimated');
});
