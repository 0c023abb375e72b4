import type { CatalogueRow } from '@medunitsa/domain/catalogue/catalogueRow';
import type { ColumnDefinitions } from '../files/readTable';

/** The API's field names, the usual Russian ones, and those of the state's price data and register. */
export const CATALOGUE_COLUMNS = {
  tradeName: {
    label: 'Торговое наименование',
    isRequired: true,
    names: ['tradeName', 'TradeNmR', /^торговое(наименование|название)/],
    fallbackNames: [
      'Наименование препарата',
      'Название препарата',
      'Наименование',
      'Название',
      'Препарат',
      'ТН',
      'name',
    ],
  },
  activeIngredients: {
    label: 'МНН',
    isRequired: true,
    names: [
      /^(active)?ingredients?$/,
      'InnR',
      'INN',
      /^международное(непатентованное|наименование)/,
    ],
    fallbackNames: [
      'Действующее вещество',
      'Действующие вещества',
      'Действующее вещество (МНН)',
      'Активное вещество',
      'Активные вещества',
    ],
  },
  form: {
    label: 'Лекарственная форма',
    isRequired: true,
    names: ['form', 'dosageForm', 'DrugFmNmRS', /^лек(арственная)?форма/],
    fallbackNames: ['Форма выпуска', 'Форма'],
  },
  dosage: { label: 'Дозировка', names: ['dosage', 'strength', 'DosageR'], fallbackNames: ['Доза'] },
  packSize: {
    label: 'Количество в упаковке',
    names: [
      'packSize',
      'PackQn',
      /^(количество|колво|штук|шт)в(потреб(ительской)?)?уп(ак(овке)?)?(шт)?$/,
    ],
    fallbackNames: ['Размер упаковки', 'В упаковке', 'Фасовка', 'Количество', 'Кол-во'],
  },
  packText: {
    label: 'Упаковка',
    names: ['packText', 'Pack', 'package', 'packaging'],
    fallbackNames: ['Описание упаковки', 'Объём'],
  },
  manufacturer: {
    label: 'Производитель',
    names: ['manufacturer', 'MnfNm'],
    fallbackNames: [
      'Владелец РУ/производитель/упаковщик/Выпускающий контроль',
      'Изготовитель',
      'Фирма-производитель',
      'Завод-изготовитель',
      'maker',
    ],
  },
  barcode: {
    label: 'Штрихкод',
    isRequired: true,
    names: [/^(штрихкод|barcode)?(ean(13)?)?$/],
    fallbackNames: ['GTIN', 'ШК', 'Штриховой код'],
  },
  prescriptionRequired: {
    label: 'По рецепту',
    names: [
      /^prescription(required)?$/,
      /^(нужен|требуется)?рецепт$/,
      /^рецептурный(препарат|отпуск)?$/,
      'Отпуск по рецепту',
    ],
    fallbackNames: ['Условия отпуска', 'Условия отпуска из аптек', 'Отпуск', 'Рецептурность', 'Rx'],
  },
  restricted: {
    label: 'Особый учёт',
    names: ['restricted', /^наркотическ/],
    fallbackNames: ['Ограничен', 'Ограниченный отпуск', 'Ограниченный оборот', 'ПКУ', 'НС и ПВ'],
  },
} satisfies ColumnDefinitions<keyof CatalogueRow>;
