import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import { renderComponent } from './testing/renderComponent';

const Stack = createNativeStackNavigator();

it.each([
  [true, 1],
  [false, 0],
])('with isVisible %s, navigating away calls onClose %i times', async (isVisible, expected) => {
  const navigationRef = createNavigationContainerRef();
  const onClose = jest.fn();
  await renderComponent(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First">
          {() => <Sheet isVisible={isVisible} title="Exit" onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Second">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigationRef.navigate('Second'));

  expect(onClose).toHaveBeenCalledTimes(expected);
});
