import { getElement, syncContent } from './dom';

function isBeingRejected(card: Element): boolean {
  return card.querySelector('.rejection[open]') !== null;
}

/** Returns the card to show, or null when the current card has to stay where it is. */
function resolveCard(nextCard: HTMLElement): HTMLElement | null {
  const card = document.getElementById(nextCard.id);
  if (!card) return nextCard;

  const hasSameStatus = card.dataset.status === nextCard.dataset.status;
  if (!hasSameStatus && !isBeingRejected(card)) {
    card.remove();
    return nextCard;
  }
  syncContent(getElement('.order-summary', card), getElement('.order-summary', nextCard));
  return hasSameStatus ? card : null;
}

function syncSection(section: HTMLElement, nextSection: HTMLElement): void {
  syncContent(getElement('.section-header', section), getElement('.section-header', nextSection));

  const list = getElement('.order-list', section);
  let followingCard: HTMLElement | null = null;
  for (const nextCard of [...nextSection.querySelectorAll('article')].reverse()) {
    const card = resolveCard(nextCard);
    // Existing cards never change order within a section, and moving one would drop its focus.
    if (card === nextCard) list.insertBefore(card, followingCard);
    followingCard = card ?? followingCard;
  }
}

/** Makes `board` match `nextBoard`. An open rejection form is never replaced, moved or removed. */
export function syncBoard(board: HTMLElement, nextBoard: Document): void {
  for (const card of board.querySelectorAll('article')) {
    if (!nextBoard.getElementById(card.id) && !isBeingRejected(card)) card.remove();
  }
  for (const nextSection of nextBoard.querySelectorAll('section')) {
    syncSection(getElement(`#${nextSection.id}`, board), nextSection);
  }
}
