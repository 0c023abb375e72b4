import { createMedicine, createPharmacy, setStock } from '../support/serverFixtures';
import { expectAccessiblePage } from './support/accessibility';
import { test } from './support/fixtures';
import { expectLargeNamedControls, expectNoHorizontalOverflow } from './support/layout';
import { SHOPPER_PHONE } from './support/shopperSteps';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];
const LONG_FIELDS = {
  tradeName:
    'Анатоксин дифтерийно-столбнячный очищенный адсорбированный с уменьшенным содержанием антигенов',
  activeIngredients: 'Диоксометилтетрагидропиримидин',
  form: 'лиофилизат для приготовления раствора для внутривенного введения',
  manufacturer: 'Федеральное государственное унитарное научно-производственное предприятие',
};

test.beforeEach(async ({ server }) => {
  const medicines = [
    await createMedicine(server, LONG_FIELDS),
    await createMedicine(server, { ...LONG_FIELDS, manufacturer: 'Озон' }),
    await createMedicine(server, { ...LONG_FIELDS, tradeName: 'Метилурацил' }),
  ];
  const stock = medicines.map((medicine) => ({ medicine, quantity: 5, priceRoubles: 128_450.55 }));
  const pharmacy = await createPharmacy(server, {
    name: 'Муниципальная Новосибирская аптечная сеть',
  });
  await setStock(server, pharmacy, stock);
});

for (const viewport of VIEWPORTS) {
  test(`every screen fits and is accessible at a width of ${viewport.width}`, async ({
    page,
    server,
  }) => {
    test.slow();
    const getButton = (name) => page.getByRole('button', { name }).first();
    const getTab = (name) => page.getByRole('tab', { name });
    const getItem = (testId) => page.getByTestId(testId).filter({ visible: true }).first();

    /** Checks the screen that shows `target`, then taps `target` or types `text` into it. */
    async function checkScreen(screenName, target, text?: string) {
      await test.step(screenName, async () => {
        await target.waitFor();
        await expectNoHorizontalOverflow(page);
        await expectLargeNamedControls(page);
        await expectAccessiblePage(page);
        await (text === undefined ? target.click() : target.fill(text));
      });
    }

    await page.setViewportSize(viewport);
    await page.goto('/');
    await checkScreen('Regions', getButton('Новосибирская область'));
    await checkScreen('Cities', getButton(/^Новосибирск$/));
    await checkScreen('Search', page.getByRole('searchbox'), 'анатоксин');
    await checkScreen('Suggestions', getItem('suggestion'));
    await checkScreen('Medicine results', getItem('pack-card'));
    await getButton(/^В корзину:/).click();
    await getButton(/^В избранное:/).click();
    await checkScreen('Offers', getButton(/^О лекарстве:/));
    await checkScreen('Pack details', getButton('К ценам'));
    await getButton(/^Добавить в список:/).click();
    await checkScreen('New list', page.getByRole('textbox'), 'Маме');
    await getButton('Создать').click();
    await checkScreen('List picker', getButton('Готово'));
    await getButton('Аналоги').click();
    await getItem('pack-card').waitFor();
    await checkScreen('Analogues', getButton('Назад'));
    await getButton('Карта').click();
    await checkScreen('Map', getItem('map-marker'));
    await checkScreen('Map card', getButton(/^Муниципальная/));
    await checkScreen('Pharmacy', getButton(/^Позвонить:/));
    await checkScreen('Call', getButton('Закрыть'));

    await page.goto('/favourites');
    await checkScreen('Favourites', getTab('Списки'));
    await checkScreen('Lists', getItem('list-card'));
    await checkScreen('List detail', getButton('Добавить лекарство'));
    await checkScreen('Add to list', getButton('Готово'));
    await getButton('Найти список').click();
    await checkScreen('List results', getItem('plans-card'));
    await checkScreen('Plans', getItem('plan').getByRole('button').last());
    await checkScreen('Cart', getButton('Войти для брони'));
    await checkScreen(
      'Phone number',
      page.getByRole('textbox', { name: 'Номер телефона' }),
      SHOPPER_PHONE,
    );
    await getButton('Прочитать согласие').click();
    await checkScreen('Consent', getButton('Закрыть'));
    await page.getByRole('checkbox').click();
    await getButton('Получить код').click();
    await getButton('Скрыть SMS').click();
    await checkScreen(
      'Code',
      page.getByRole('textbox', { name: 'Код из SMS' }),
      server.smsSender.getLatestCode(SHOPPER_PHONE),
    );
    await page.getByRole('textbox', { name: 'Имя' }).fill('Анна');
    await getButton('Забронировать').click();
    await checkScreen('Pickup', getButton(/^Подробнее:/));
    await getItem('order-number').waitFor();
    await checkScreen('Order', getButton(/^Отменить заказ:/));
    await checkScreen('Cancellation', getButton('Оставить'));

    await page.goto('/profile');
    await checkScreen('Profile', getButton('Мои заказы'));
    await checkScreen('Orders', getItem('order-row'));
  });
}
