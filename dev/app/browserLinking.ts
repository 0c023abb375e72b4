import type { StackRoutes } from '@medunitsa/app/navigation/routes';
import type { LinkingOptions } from '@react-navigation/native';

/** Gives each screen a URL, so that the browser's Back and Reload work. */
export const browserLinking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Search: '', Favourites: 'favourites', Lists: 'lists', Account: 'profile' },
      },
      RegionPicker: 'regions',
      CityPicker: 'regions/:regionId',
      MedicineResults: 'medicines/:medicineId',
      Offers: 'medicines/:medicineId/offers',
      Analogues: 'medicines/:medicineId/analogues',
      Pharmacy: 'pharmacies/:pharmacyId',
      Cart: 'cart',
      Plans: 'plans',
      Pickup: 'pickups/:checkoutId',
      MyOrders: 'orders',
      Order: 'orders/:orderId',
      SignIn: 'sign-in',
      ListDetail: 'lists/:listId',
      ListAddMedicine: 'lists/:listId/add',
      ListResults: 'lists/:listId/results',
      LegalText: 'legal/:document',
    },
  },
};
