import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { registerServices } from '@/hooks/core/services';
import { PromoteView } from './PromoteView';

const { Navigator, Screen } = createNativeStackNavigator();

test('promotion is unavailable without a billing adapter', async () => {
  const pendingServices = new Promise(() => undefined);
  registerServices({ adapters: {}, loadLazyServices: () => pendingServices });
  await render(
    <NavigationContainer>
      <Navigator>
        <Screen name="Promote">
          {() => <PromoteView listingId="listing1" userId="seller1" />}
        </Screen>
      </Navigator>
    </NavigationContainer>,
  );
  expect(screen.getByText('promotion.unavailableTitle')).toBeOnTheScreen();
});
