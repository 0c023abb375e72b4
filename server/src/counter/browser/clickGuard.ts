const CLICK_GUARD_MS = 700;
let guardTimer: number | undefined;

/** Call after buttons move or change, so that a click aimed at one cannot land on another. */
export function blockClicksBriefly(): void {
  document.body.classList.add('clicks-blocked');
  clearTimeout(guardTimer);
  guardTimer = window.setTimeout(
    () => document.body.classList.remove('clicks-blocked'),
    CLICK_GUARD_MS,
  );
}
