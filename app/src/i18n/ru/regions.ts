export const regions = {
  tagline: 'Найдите лекарство в аптеках Сибири, сравните цены и забронируйте',
  chooseRegion: 'Выберите регион',
  chooseCity: 'Выберите город',
  cityCount_one: '{{count}} город',
  cityCount_few: '{{count}} города',
  cityCount_many: '{{count}} городов',
  cityCount_other: '{{count}} города',
  selected: 'Выбран',
} as const;
