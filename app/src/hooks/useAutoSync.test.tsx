import { starPack } from '@medunitsa/domain/sync/favouriteEdits';
import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, withholdReplies } from '../../../test/components/cartScenario';
import { createCollectionsDevice } from '../../../test/components/collectionsDevice';
import { useCollectionsStore } from '../store/collectionsStore';
import { endSession } from '../store/sessionStore';

const OTHER_PHONE = '+79130000002';
let device;

beforeEach(async () => {
  device = await createCollectionsDevice({ isSignedIn: true });
});

async function getServerListNames() {
  return (await device.syncOtherDevice()).lists.map(({ name }) => name);
}

function waitUntilSynced() {
  return waitFor(() => expect(useCollectionsStore.getState().hasUnsyncedEdits).toBe(false));
}

function returnToForeground() {
  return act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

test('returning to the app brings in the favourite of another device with its price', async () => {
  await device.launchApp('/favourites');
  await screen.findByText('В избранном пока пусто');
  await device.syncOtherDevice({
    document: starPack(EMPTY_SYNC_DOCUMENT, [device.ibuprofen.id], new Date()),
  });

  await returnToForeground();

  expect(await screen.findByText('от 100 ₽')).toBeOnTheScreen();
});

test('an edit made during a sync reaches the server', async () => {
  const { releaseReplies } = withholdReplies(device.backend, 'syncDocument');
  await device.launchApp('/lists');
  await waitFor(() =>
    expect(device.backend.syncDocument).toHaveBeenCalledWith(EMPTY_SYNC_DOCUMENT),
  );

  await act(() => device.createList('Маме'));
  await releaseReplies();

  await waitFor(async () => expect(await getServerListNames()).toEqual(['Маме']));
});

test('no sync starts while another is in flight', async () => {
  withholdReplies(device.backend, 'syncDocument');
  await device.launchApp('/profile');

  await pressButton(/Избранное и списки/);
  await returnToForeground();

  expect(device.backend.syncDocument).toHaveBeenCalledTimes(1);
});

test('an offline edit is sent on reconnecting', async () => {
  await device.createList('Маме');
  device.server.setReachable(false);
  await device.launchApp('/profile');
  await screen.findByText('Обновятся, когда появится связь');

  device.server.setReachable(true);

  await waitUntilSynced();
  expect(await getServerListNames()).toEqual(['Маме']);
});

test("a late reply does not reach the next account's data", async () => {
  await device.createList('Маме');
  const { releaseReplies } = withholdReplies(device.backend, 'syncDocument');
  await device.launchApp('/lists');
  await waitFor(async () => expect(await getServerListNames()).toEqual(['Маме']));
  await act(() => endSession(device.services.tokenStore));
  await act(() => device.signIn(OTHER_PHONE));
  const storedLists = [];
  const unsubscribe = useCollectionsStore.subscribe(({ document }) =>
    storedLists.push(...document.lists),
  );

  await releaseReplies();

  unsubscribe();
  expect(storedLists).toEqual([]);
});
