import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adoptSyncReply } from './adoptSyncReply';
import { starPack, unstarPack } from './favouriteEdits';
import { createList, deleteList, renameList, setListItemQuantity } from './listEdits';
import { mergeSyncDocuments } from './mergeSyncDocuments';
import { EMPTY_SYNC_DOCUMENT, getLiveRecords } from './syncRecords';

const YEAR_MS = 365 * 24 * 3600 * 1000;
const PACKS = [['1', '2'], ['2', '1'], ['3']];
const PROPERTY_OPTIONS = { seed: 20260107, numRuns: 500 };
const EDIT_ACTIONS = ['star', 'unstar', 'create', 'rename', 'setQuantity', 'delete'];
const NETWORK_ACTIONS = ['sendRequest', 'receiveReply', 'sync'];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(fc.constantFrom(...EDIT_ACTIONS), fc.constantFrom(...NETWORK_ACTIONS)),
  argument: fc.integer({ min: 1, max: 99 }),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});

const historyArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(-YEAR_MS, -1000, 0, 1000, YEAR_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 120, size: 'max' }),
});

function applyEdit(document, { action, argument }, newListId, now) {
  const packMedicineIds = PACKS[argument % PACKS.length];
  const name = `Список ${argument}`;
  if (action === 'star') return starPack(document, packMedicineIds, now);
  if (action === 'unstar') return unstarPack(document, packMedicineIds, now);
  if (action === 'create') return createList(document, { listId: newListId, name }, now);

  const liveLists = getLiveRecords(document.lists);
  if (liveLists.length === 0) return document;
  const listId = liveLists[argument % liveLists.length].id;
  if (action === 'rename') return renameList(document, { listId, name }, now);
  if (action === 'delete') return deleteList(document, listId, now);
  return setListItemQuantity(document, { listId, packMedicineIds, qty: argument }, now);
}

/** Returns the server's final document and, for each device, every version of its document. */
function simulateHistory({ clockSkewsMs, steps }) {
  let serverTimeMs = Date.parse('2026-01-01T00:00:00Z');
  let serverDocument = EMPTY_SYNC_DOCUMENT;
  const devices = clockSkewsMs.map((clockSkewMs) => ({
    clockSkewMs,
    versions: [EMPTY_SYNC_DOCUMENT],
    pendingSync: undefined,
  }));

  // Sending again before `receiveReply` models a lost reply.
  function sendRequest(device) {
    const sent = device.versions.at(-1);
    serverDocument = mergeSyncDocuments(serverDocument, sent, new Date(serverTimeMs));
    device.pendingSync = { sent, reply: serverDocument };
  }

  function receiveReply(device) {
    if (!device.pendingSync) return;
    device.versions.push(
      adoptSyncReply({ ...device.pendingSync, current: device.versions.at(-1) }),
    );
    device.pendingSync = undefined;
  }

  function syncDevice(device) {
    sendRequest(device);
    receiveReply(device);
  }

  for (const [stepIndex, step] of steps.entries()) {
    serverTimeMs += step.elapsedMs;
    const device = devices[step.deviceIndex];
    const deviceTime = new Date(serverTimeMs + device.clockSkewMs);
    if (step.action === 'sendRequest') sendRequest(device);
    else if (step.action === 'receiveReply') receiveReply(device);
    else if (step.action === 'sync') syncDevice(device);
    else device.versions.push(applyEdit(device.versions.at(-1), step, `${stepIndex}`, deviceTime));
  }
  // The first round uploads every edit, and the second distributes the result.
  devices.forEach(syncDevice);
  devices.forEach(syncDevice);
  return { serverDocument, deviceVersions: devices.map((device) => device.versions) };
}

function getListIds(lists) {
  return new Set(lists.map(({ id }) => id));
}

function getDeletedListIds(lists) {
  return getListIds(lists.filter((list) => list.isDeleted));
}

function assertForAllHistories(assertResult) {
  fc.assert(
    fc.property(historyArbitrary, (history) => assertResult(simulateHistory(history))),
    PROPERTY_OPTIONS,
  );
}

test('three devices with skewed clocks converge', () => {
  assertForAllHistories(({ serverDocument, deviceVersions }) => {
    for (const versions of deviceVersions) expect(versions.at(-1)).toEqual(serverDocument);
  });
});

test('every created list reaches the server', () => {
  assertForAllHistories(({ serverDocument, deviceVersions }) => {
    const allLists = deviceVersions.flat().flatMap((document) => document.lists);
    expect(getListIds(serverDocument.lists)).toEqual(getListIds(allLists));
  });
});

test('a list deleted on any device ends deleted on the server', () => {
  assertForAllHistories(({ serverDocument, deviceVersions }) => {
    const allLists = deviceVersions.flat().flatMap((document) => document.lists);
    expect(getDeletedListIds(serverDocument.lists)).toEqual(getDeletedListIds(allLists));
  });
});

test('a deleted list never returns to a device, even briefly', () => {
  assertForAllHistories(({ deviceVersions }) => {
    const restoredLists = deviceVersions.flatMap((versions) =>
      versions.slice(1).flatMap((document, previousIndex) => {
        const deletedIds = getDeletedListIds(versions[previousIndex].lists);
        return getLiveRecords(document.lists).filter(({ id }) => deletedIds.has(id));
      }),
    );
    expect(restoredLists).toEqual([]);
  });
});
