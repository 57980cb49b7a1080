import { createButton, createElement, renderList } from './dom.js';

export const { apiUrl, staffToken } = await (await fetch('staff-credentials')).json();

async function callStaffApi(method, path, body) {
  const response = await fetch(`${apiUrl}/staff${path}`, {
    method,
    headers: { Authorization: `Bearer ${staffToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(`${reply.code}: ${reply.detail}`);
  return reply;
}

function formatClient({ firstName, lastName, email }) {
  return firstName ? `${firstName} ${lastName}` : email;
}

function renderDocument({ id, type, client }) {
  const reasonInput = createElement('input', {
    type: 'text',
    ariaLabel: 'Rejection reason',
    value: 'The dates are cut off.',
  });
  return [
    createElement('span', {}, `${formatClient(client)}: ${type}`),
    createButton('Approve', () => callStaffApi('POST', `/documents/${id}/approve`)),
    reasonInput,
    createButton('Reject', () =>
      callStaffApi('POST', `/documents/${id}/reject`, { reason: reasonInput.value }),
    ),
  ];
}

async function completeInstallation({ id: vehicleId, client }) {
  const { items: appointments } = await callStaffApi('GET', `/clients/${client.id}/appointments`);
  const appointment = appointments.find(
    ({ service, status }) =>
      service === 'installation' && ['booked', 'checked_in'].includes(status),
  );
  if (!appointment) throw new Error(`${formatClient(client)} has no installation booked.`);

  const serial = `SA-${String(Date.now()).slice(-6)}`;
  await callStaffApi('POST', `/appointments/${appointment.id}/complete-installation`, {
    vehicleId,
    serial,
  });
}

function renderVehicle(vehicle) {
  const { client, year, make, model } = vehicle;
  return [
    createElement('span', {}, `${formatClient(client)}: ${year} ${make} ${model}`),
    createButton('Complete installation', () => completeInstallation(vehicle)),
  ];
}

export async function refreshStaffQueues() {
  const documents = await callStaffApi('GET', '/documents?limit=100');
  renderList('documents', documents.items, renderDocument);
  const vehicles = await callStaffApi('GET', '/vehicles/awaiting-device?limit=100');
  renderList('vehicles', vehicles.items, renderVehicle);
}
