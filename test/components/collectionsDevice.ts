import { createMemoryTokenStore } from '@medunitsa/dev/backend/memoryTokenStore';
import { EMPTY_SYNC_DOCUMENT } from '@medunitsa/domain/sync/syncRecords';
import { addList, addPackToList } from '../../app/src/store/collectionActions';
import { createCartScenario } from './cartScenario';
import { SHOPPER_PHONE } from './testDevice';

/** The cart scenario, signed out by default, with helpers for favourites and lists. */
export async function createCollectionsDevice(options = {}) {
  const scenario = await createCartScenario({ isSignedIn: false, ...options });
  const { server, backend } = scenario;
  const getPack = async (medicine) => (await backend.getOffers('novosibirsk', medicine.id)).pack;
  return {
    ...scenario,
    getPack,
    /** A medicine that is repeated in `medicines` gets a higher quantity. Call before `launchApp`. */
    async createList(name, medicines = []) {
      const listId = addList(name);
      for (const medicine of medicines) addPackToList(listId, await getPack(medicine));
      return listId;
    },
    /** Syncs `document` as another device of the account `phone`, and returns the merged result. */
    async syncOtherDevice({ document = EMPTY_SYNC_DOCUMENT, phone = SHOPPER_PHONE } = {}) {
      const tokenStore = createMemoryTokenStore();
      await tokenStore.saveToken(server.startSession(phone).token);
      return server.createBackend(tokenStore).syncDocument(document);
    },
  };
}
