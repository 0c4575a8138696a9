/* global document */
const POLL_INTERVAL_MS = 1000;
const LIST_LENGTH = 20;

const providerForm = document.getElementById('provider');
const delayInput = document.getElementById('delay');
const errorBanner = document.getElementById('error');
const renderedJsonByPath = new Map();

/** Values are assigned as text, so mail content is never parsed as HTML. */
function fillTemplate(templateId, values) {
  const fragment = document.getElementById(templateId).content.cloneNode(true);
  for (const element of fragment.querySelectorAll('[data-field]')) {
    element.textContent = values[element.dataset.field];
  }
  return fragment;
}

/** Adds an option only if it is missing, which preserves keyboard focus. */
function renderOption(listId, templateId, { value, checked, ...values }) {
  const list = document.getElementById(listId);
  let input = [...list.querySelectorAll('input')].find(
    element => element.value === value,
  );
  if (!input) {
    const option = fillTemplate(templateId, values);
    input = option.querySelector('input');
    input.value = value;
    list.append(option);
  }
  input.checked = checked;
}

function formatTime(timestamp) {
  return new Date(timestamp).toLocaleTimeString();
}

function renderProvider({ mode, delay_ms, modes }) {
  for (const { name, description } of modes) {
    renderOption('modes', 'mode-template', {
      value: name,
      checked: name === mode,
      name,
      description,
    });
  }
  if (document.activeElement !== delayInput) {
    delayInput.value = delay_ms;
  }
  document.getElementById('current-mode').textContent =
    delay_ms > 0 ? `${mode} after ${delay_ms} ms` : mode;
}

function renderProducts(products) {
  for (const { product_code, available } of products) {
    renderOption('products', 'product-template', {
      value: product_code,
      checked: available,
      code: product_code,
    });
  }
}

function renderMail(messages) {
  const rows = messages.map(mail =>
    fillTemplate('mail-template', {
      subject: mail.subject,
      recipient: `To ${mail.to}`,
      text: mail.text.trim(),
      time: formatTime(mail.received_at),
    }),
  );
  document.getElementById('mail').replaceChildren(...rows.reverse());
}

function renderDeliveries(deliveries) {
  const rows = deliveries.map(delivery =>
    fillTemplate('delivery-template', {
      title: `${delivery.product_code} · ${delivery.target ?? 'PIN'}`,
      amount: `${delivery.delivered_quantity} × ${delivery.amount_minor.toLocaleString()}`,
      reference: delivery.reference,
      time: formatTime(delivery.delivered_at),
    }),
  );
  document.getElementById('deliveries').replaceChildren(...rows.reverse());
}

async function requestJson(path, options) {
  const response = await fetch(path, options);
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

function showError(error) {
  errorBanner.textContent = `${error.message}. Check that npm run dev is still running.`;
  errorBanner.hidden = false;
  renderedJsonByPath.clear();
}

/** Skips unchanged data, so that polling does not clear a text selection. */
async function refreshSection(path, renderSection) {
  const body = await requestJson(path);
  const json = JSON.stringify(body);
  if (renderedJsonByPath.get(path) !== json) {
    renderedJsonByPath.set(path, json);
    renderSection(body);
  }
}

async function refreshPage() {
  await Promise.all([
    refreshSection('/provider', renderProvider),
    refreshSection('/availability', renderProducts),
    refreshSection(`/mail?last=${LIST_LENGTH}`, renderMail),
    refreshSection(`/deliveries?last=${LIST_LENGTH}`, renderDeliveries),
  ]);
  errorBanner.hidden = true;
}

function saveChange(path, body) {
  requestJson(path, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  })
    .then(refreshPage)
    .catch(showError);
}

async function pollServer() {
  await refreshPage().catch(showError);
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

providerForm.addEventListener('submit', event => event.preventDefault());
providerForm.addEventListener('change', () => {
  if (providerForm.reportValidity()) {
    saveChange('/provider', {
      mode: providerForm.elements.mode.value,
      delay_ms: delayInput.valueAsNumber,
    });
  }
});
document.getElementById('products').addEventListener('change', ({ target }) => {
  saveChange('/availability', {
    product_code: target.value,
    available: target.checked,
  });
});
void pollServer();
