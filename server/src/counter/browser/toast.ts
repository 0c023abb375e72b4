import { getElement } from './dom';

const TOAST_DURATIONS_MS = { success: 3000, danger: 15_000 };

export function showToast(text: string, kind: keyof typeof TOAST_DURATIONS_MS): void {
  const toast = document.createElement('p');
  toast.className = `notice ${kind}`;
  toast.textContent = text;
  getElement('#toast-region').replaceChildren(toast);
  setTimeout(() => toast.remove(), TOAST_DURATIONS_MS[kind]);
}
