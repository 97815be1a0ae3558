import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { renderWithProviders } from '../../../../test/support/jest/renderWithProviders';
import { ModalBackdrop } from './ModalBackdrop';

const Stack = createNativeStackNavigator();

function ScreenWithModal() {
  return (
    <ModalBackdrop title="Reject" isVisible onClose={() => {}}>
      <Text>Reject report</Text>
    </ModalBackdrop>
  );
}

async function openScreenOverModal(platform: 'ios' | 'android') {
  const navigation = createNavigationContainerRef<{ Second: undefined }>();
  renderWithProviders(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First" component={ScreenWithModal} />
        <Stack.Screen name="Second">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  jest.replaceProperty(Platform, 'OS', platform);
  await act(async () => navigation.navigate('Second'));
  return navigation;
}

const isModalVisible = () => screen.UNSAFE_getByType(Modal).props.visible;

afterEach(() => jest.restoreAllMocks());

it('hides on Android while another screen covers its own', async () => {
  await openScreenOverModal('android');

  expect(isModalVisible()).toBe(false);
});

it('returns on Android when the user goes back to its screen', async () => {
  const navigation = await openScreenOverModal('android');

  await act(async () => navigation.goBack());

  expect(isModalVisible()).toBe(true);
});

it('stays above the new screen on iOS', async () => {
  await openScreenOverModal('ios');

  expect(isModalVisible()).toBe(true);
});
