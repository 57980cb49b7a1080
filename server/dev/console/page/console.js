import { createElement, renderList } from './dom.js';
import { refreshStaffQueues, staffToken } from './staffQueues.js';

const POLL_INTERVAL_MS = 1500;

async function fetchJson(path) {
  return (await fetch(path)).json();
}

function setFaultMode(mode) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch('fault', { method: 'PUT', headers, body: JSON.stringify({ mode }) });
}

async function renderFaultModes() {
  const { mode: currentMode, modes } = await fetchJson('fault');
  const labels = modes.map((mode) => {
    const radio = createElement('input', {
      type: 'radio',
      name: 'fault',
      checked: mode === currentMode,
      onchange: () => setFaultMode(mode),
    });
    return createElement('label', {}, radio, mode);
  });
  document.getElementById('fault-modes').append(...labels);
}

function renderMessage({ channel, to, subject, text }, index) {
  const summary = createElement('summary', {}, `${channel} to ${to}: ${subject ?? text}`);
  return [createElement('details', { open: index === 0 }, summary, createElement('pre', {}, text))];
}

async function refreshPage() {
  renderList('messages', (await fetchJson('sent-messages')).reverse(), renderMessage);
  // The staff routes are behind the fault too.
  if ((await fetchJson('fault')).mode === 'none') await refreshStaffQueues();
}

document.getElementById('staff-key').textContent = staffToken;
await renderFaultModes();
setInterval(refreshPage, POLL_INTERVAL_MS);
await refreshPage();
