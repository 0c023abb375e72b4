import { MAX_UPLOAD_BYTES } from '@medunitsa/domain/contract/limits';
import { getElement, syncContent } from './dom';
import { refreshPage } from './liveRefresh';
import { getErrorText, readDocument, sendRequest } from './requests';
import { showToast } from './toast';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;
const BYTES_PER_MEGABYTE = 1024 * 1024;

type FormSender = (form: HTMLFormElement, body: FormData) => Promise<void>;

const sendActionForm: FormSender = async (form, body) => {
  const response = await sendRequest(form.action, { method: 'POST', body, redirect: 'manual' });
  // The server redirects after a success, and replies with an error page otherwise.
  if (response.type === 'opaqueredirect') {
    showToast(form.dataset.successMessage ?? '', 'success');
  } else {
    showToast(getErrorText(await readDocument(response)), 'danger');
  }
  const isFinal = response.type === 'opaqueredirect' || response.status === 409;
  if (isFinal) form.closest('article')?.querySelector('.rejection')?.removeAttribute('open');
};

/** The chosen file stays in the form, ready for another encoding or a confirmation. */
const sendUploadForm: FormSender = async (form, body) => {
  const result = getElement('#upload-result');
  result.replaceChildren();
  if ((body.get('file') as File).size > MAX_UPLOAD_BYTES) {
    showToast(`Файл больше ${MAX_UPLOAD_BYTES / BYTES_PER_MEGABYTE} МБ`, 'danger');
    return;
  }
  const signal = AbortSignal.timeout(UPLOAD_TIMEOUT_MS);
  const reply = await readDocument(
    await sendRequest(form.action, { method: 'POST', body, signal }),
  );
  const nextResult = reply.getElementById('upload-result');
  if (!nextResult) {
    showToast(getErrorText(reply), 'danger');
    return;
  }
  syncContent(result, nextResult);
  result.scrollIntoView({ block: 'nearest' });
};

const FORM_HANDLERS = [
  {
    selector: '[data-success-message]',
    sendForm: sendActionForm,
    failureText: 'Сервер не ответил. Проверьте связь и нажмите ещё раз',
  },
  {
    selector: '#upload-form',
    sendForm: sendUploadForm,
    // Browsers also refuse to send a file that was edited after it was chosen.
    failureText: 'Не удалось отправить файл. Проверьте связь и выберите его заново',
  },
];

/** Submits without leaving the page, which would lose other forms' input and mute the sound. */
export async function submitInBackground(event: SubmitEvent): Promise<void> {
  const form = event.target as HTMLFormElement;
  const handler = FORM_HANDLERS.find(({ selector }) => form.matches(selector));
  if (!handler) return;
  event.preventDefault();
  if (form.hasAttribute('aria-busy')) return;

  const body = new FormData(form);
  const submitter = event.submitter as HTMLButtonElement | null;
  if (submitter?.name) body.set(submitter.name, submitter.value);

  form.setAttribute('aria-busy', 'true');
  await handler.sendForm(form, body).catch(() => showToast(handler.failureText, 'danger'));
  await refreshPage();
  form.removeAttribute('aria-busy');
}

/** Fills an empty rejection reason when a line is ticked as missing. */
export function fillRejectionReason(event: Event): void {
  const input = event.target as HTMLInputElement;
  if (input.name !== 'missingMedicineIds' || !input.checked) return;
  const reasonInput = input.form?.elements.namedItem('reason') as HTMLInputElement;
  reasonInput.value ||= 'Нет в наличии';
}

/** Removes the confirmation button of a refused file, which must not apply to the next one. */
export function clearUploadResult(event: Event): void {
  const input = event.target as HTMLInputElement;
  if (input.name === 'file') getElement('#upload-result').replaceChildren();
}
