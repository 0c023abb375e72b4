import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Search: undefined;
  Favourites: undefined;
  Lists: undefined;
  Account: undefined;
};

/** Parameters are ids only, so that navigation state stays serialisable. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RegionPicker: undefined;
  CityPicker: { regionId: string };
  /** `preferredIds` is a comma-separated list of medicine ids whose packs come first. */
  MedicineResults: { medicineId: string; preferredIds?: string };
  Offers: { medicineId: string };
  Analogues: { medicineId: string };
  Pharmacy: { pharmacyId: string };
  Cart: undefined;
  /** Plans for the list, or for the cart when `listId` is absent. */
  Plans: { listId?: string } | undefined;
  Pickup: { checkoutId: string; isJustPlaced?: boolean };
  MyOrders: undefined;
  Order: { orderId: string };
  SignIn: undefined;
  ListDetail: { listId: string };
  ListAddMedicine: { listId: string };
  ListResults: { listId: string };
  LegalText: { document: 'consent' | 'privacy' };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackRoutes {}
  }
}
