import type { ColumnDefinitions } from '../files/readTable';

// Any price is a candidate unless its header shows that the shopper does not pay it, or that it is
// not in roubles. «Цена» beside «Цена со скидкой» therefore refuses the file.
const OTHER_PRICE_MARKERS = [
  'закуп|покупк|зак$|опт|приход|вход|постав|произв|изгот|завод|учет|себест|реестр|предел|жнвл|безндс',
  'zak|opt|prih|post|proizv|izg|reestr|beznds',
  'purchase|buy|cost|wholesale|supplier|manufactur|mnf|exvat|exclvat|withoutvat',
  '(?<!руб)коп|kop|тыс|usd|eur|дата|date|type',
].join('|');
const RETAIL_PRICE_PATTERN = new RegExp(`^(?!.*(${OTHER_PRICE_MARKERS})).*(цена|price|cena|tsena)`);

export const STOCK_COLUMNS = {
  barcode: {
    label: 'Штрихкод',
    isRequired: true,
    names: [
      /^(заводской)?(штрихкод|штриховойкод|шк)(товара|производителя|изготовителя|заводской|упаковки|ean(13)?)?$/,
      /^(код)?(barcode|barkod|баркод|ean(13)?|gtin|sht?rik?h[kc]od|shk)$/,
    ],
  },
  quantity: {
    label: 'Остаток',
    isRequired: true,
    names: [
      /^(конечный|текущий)?(остаток|остатки|ост|количество|колво|кол)(насклад[еу]|наконец|товара)?(шт|уп|упак|упаковок)?$/,
      /^(quantity|qty|qnt|count|stock|onhand|ost|ostatok|kol|kolvo|kolichestvo)$/,
    ],
    fallbackNames: ['В наличии'],
  },
  price: {
    label: 'Цена',
    isRequired: true,
    names: [RETAIL_PRICE_PATTERN, /^(розница|розничная|roznica|retail)(руб)?$/],
  },
  expiryDate: {
    label: 'Срок годности',
    names: [/годност|годен|^срок(годн?)?$|^srok|goden|godn|expir|^exp(date)?$|bestbefore|useby/],
  },
  pharmacyId: {
    label: 'Код аптеки',
    names: ['ID аптеки', 'pharmacyId', 'aptekaId', 'id_apteki', 'kod_apteki', 'storeId'],
    fallbackNames: [
      'Аптека',
      'Номер аптеки',
      '№ аптеки',
      'pharmacy',
      'apteka',
      'Филиал',
      'Подразделение',
      'branch',
      'store',
    ],
  },
  name: {
    label: 'Наименование',
    names: [],
    fallbackNames: [
      'Наименование товара',
      'Название',
      'Товар',
      'Номенклатура',
      'Препарат',
      'name',
      'naim',
      'tovar',
    ],
  },
} satisfies ColumnDefinitions;
