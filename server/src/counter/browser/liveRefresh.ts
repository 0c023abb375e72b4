import { blockClicksBriefly } from './clickGuard';
import { getElement, syncContent } from './dom';
import { fetchFragment } from './requests';
import { playChime } from './sound';
import { syncBoard } from './syncBoard';

const POLL_INTERVAL_MS = 3000;

const baseTitle = document.title;
const scopeBar = getElement('#scope-bar');
let announcedRevision = Number(scopeBar.dataset.latestRevision);
let pendingRefresh = Promise.resolve();

function announceNewOrders(summary: DOMStringMap): void {
  const newOrderCount = Number(summary.newOrderCount);
  document.title = newOrderCount > 0 ? `(${newOrderCount}) ${baseTitle}` : baseTitle;
  const countBadge = getElement('#new-order-count');
  countBadge.textContent = String(newOrderCount);
  countBadge.hidden = newOrderCount === 0;

  const latestRevision = Number(summary.latestRevision);
  if (latestRevision > announcedRevision) {
    announcedRevision = latestRevision;
    playChime();
  }
}

/** Changes whenever a button's position or effect changes. */
function describeButtonLayout(): string {
  return [...getElement('main').querySelectorAll('button')]
    .map((button) => `${button.offsetTop} ${button.form?.action} ${button.textContent}`)
    .join('\n');
}

async function fetchAndSyncPage(): Promise<void> {
  const board = document.getElementById('board');
  const fragments = await Promise.all([
    fetchFragment('/counter/scope-bar'),
    board && fetchFragment('/counter/board'),
  ]).catch(() => null);

  const previousLayout = describeButtonLayout();
  getElement('#connection-warning').hidden = fragments !== null;
  if (fragments) {
    const [scopeFragment, boardFragment] = fragments;
    const nextScopeBar = getElement('#scope-bar', scopeFragment);
    announceNewOrders(nextScopeBar.dataset);
    syncContent(scopeBar, nextScopeBar);
    if (board && boardFragment) syncBoard(board, boardFragment);
  }
  if (describeButtonLayout() !== previousLayout) blockClicksBriefly();
}

/** Refreshes run one after another, so that a slow reply cannot overwrite a newer one. */
export function refreshPage(): Promise<void> {
  pendingRefresh = pendingRefresh.then(fetchAndSyncPage).catch(reportError);
  return pendingRefresh;
}

function schedulePoll(): void {
  setTimeout(() => refreshPage().then(schedulePoll), POLL_INTERVAL_MS);
}

export function startLiveRefresh(): void {
  announceNewOrders(scopeBar.dataset);
  schedulePoll();
}
