// Hermes has no Intl.PluralRules, so the polyfill loads before i18next.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { call } from './ru/call';
import { cart } from './ru/cart';
import { common } from './ru/common';
import { favourites } from './ru/favourites';
import { legal } from './ru/legal';
import { lists } from './ru/lists';
import { map } from './ru/map';
import { medicine } from './ru/medicine';
import { offers } from './ru/offers';
import { orders } from './ru/orders';
import { pharmacy } from './ru/pharmacy';
import { plans } from './ru/plans';
import { profile } from './ru/profile';
import { regions } from './ru/regions';
import { search } from './ru/search';
import { signIn } from './ru/signIn';

const namespaces = {
  common,
  call,
  cart,
  favourites,
  legal,
  lists,
  map,
  medicine,
  offers,
  orders,
  pharmacy,
  plans,
  profile,
  regions,
  search,
  signIn,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ru',
  defaultNS: 'common',
  resources: { ru: namespaces },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
