import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ShoppingCartScreen } from '../screens/cart/ShoppingCartScreen';
import { ListAddMedicineScreen } from '../screens/lists/ListAddMedicineScreen';
import { ListDetailScreen } from '../screens/lists/ListDetailScreen';
import { ListResultsScreen } from '../screens/lists/ListResultsScreen';
import { AnaloguesScreen } from '../screens/medicines/AnaloguesScreen';
import { MedicineResultsScreen } from '../screens/medicines/MedicineResultsScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { MyOrdersScreen } from '../screens/orders/MyOrdersScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { PickupScreen } from '../screens/orders/PickupScreen';
import { PharmacyScreen } from '../screens/pharmacy/PharmacyScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { LegalTextScreen } from '../screens/profile/LegalTextScreen';
import { CityPickerScreen } from '../screens/regions/CityPickerScreen';
import { RegionPickerScreen } from '../screens/regions/RegionPickerScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { usePreferencesStore } from '../store/preferencesStore';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  const hasCity = usePreferencesStore((state) => state.city !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCity && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="MedicineResults" component={MedicineResultsScreen} />
          <Stack.Screen name="Offers" component={OffersScreen} />
          <Stack.Screen name="Analogues" component={AnaloguesScreen} />
          <Stack.Screen name="Pharmacy" component={PharmacyScreen} />
          <Stack.Screen name="Cart" component={ShoppingCartScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Pickup" component={PickupScreen} />
          <Stack.Screen name="MyOrders" component={MyOrdersScreen} />
          <Stack.Screen name="Order" component={OrderScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="ListAddMedicine" component={ListAddMedicineScreen} />
          <Stack.Screen name="ListResults" component={ListResultsScreen} />
          <Stack.Screen name="LegalText" component={LegalTextScreen} />
        </Stack.Group>
      )}
      {/* The key changes with the first choice of a city, which removes the picker's routes. */}
      <Stack.Group navigationKey={hasCity ? 'change-city' : 'first-launch'}>
        <Stack.Screen name="RegionPicker" component={RegionPickerScreen} />
        <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
