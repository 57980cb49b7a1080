import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId, getInstantFromNow } from '../../../dev/fake-api/fixtureValues';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const OWN_NOTE_TEXT = /The car is at the garage/;
const TYPED_TEXT = 'The battery was flat.';

async function openNotes() {
  const adapters = await renderApp({ routeName: ROUTES.NOTES });
  await screen.findByText(OWN_NOTE_TEXT);
  return adapters;
}

async function submitEdit(text) {
  await pressButton(/^Edit note/);
  await fillField('Note', text);
  await pressButton('Save note');
}

it('shows an added note with HTML, quotes, line breaks and emoji as text', async () => {
  const text = '<b>"Flat"</b> & Jo\'s\ncar 🚗';
  await openNotes();
  await fillField('Note', text);

  await pressButton('Add note');

  expect(await screen.findByText(text, { normalizer: (value) => value })).toBeOnTheScreen();
});

it('empties the composer after adding a note', async () => {
  await openNotes();
  await fillField('Note', TYPED_TEXT);

  await pressButton('Add note');

  await screen.findByText('Note added');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('counts an emoji as one character', async () => {
  await openNotes();

  await fillField('Note', '🚗'.repeat(1000));

  expect(await screen.findByText('1,000 / 1,000')).toBeOnTheScreen();
});

it('blocks a note of more than 1,000 characters', async () => {
  await openNotes();

  await fillField('Note', 'a'.repeat(1002));

  await screen.findByText('Remove 2 characters');
  expect(screen.getByRole('button', { name: 'Add note' })).toBeDisabled();
});

it('shows an edited note', async () => {
  await openNotes();

  await submitEdit(TYPED_TEXT);

  await screen.findByText(TYPED_TEXT);
  expect(screen.queryByText(OWN_NOTE_TEXT)).not.toBeOnTheScreen();
});

it('deletes a note after confirmation', async () => {
  await openNotes();

  await pressButton(/^Delete note,/);
  await pressButton('Delete note');

  await screen.findByText('Note deleted');
  expect(screen.queryByText(OWN_NOTE_TEXT)).not.toBeOnTheScreen();
});

it('confirms the deletion of a note that an earlier request deleted', async () => {
  const path = `/notes/${fakeApi.store.notes[0].id}`;
  fakeApi.setResponse('DELETE', path, createProblemResponse(404, 'NOT_FOUND'));
  await openNotes();

  await pressButton(/^Delete note,/);
  await pressButton('Delete note');

  expect(await screen.findByText('Note deleted')).toBeOnTheScreen();
});

it.each([
  ['a staff note', { authorRole: 'staff', editDeadlineAt: null }],
  ['a note past its deadline', { editDeadlineAt: getInstantFromNow(-1, 'minute') }],
])('offers no edit or delete for %s', async (description, noteOverrides) => {
  Object.assign(fakeApi.store.notes[0], noteOverrides);

  await openNotes();

  expect(screen.queryByRole('button', { name: /^(Edit|Delete) note/ })).not.toBeOnTheScreen();
});

it('has no composer for a closed account', async () => {
  fakeApi.store.client.state = 'closed';

  await openNotes();

  await screen.findByText(/so you can't add notes/);
  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
});

it('disables every write offline', async () => {
  await openNotes();
  await fillField('Note', TYPED_TEXT);

  setNetworkState(OFFLINE);

  expect(
    screen.getAllByRole('button', { name: /^(Add|Edit|Delete) note/, disabled: true }),
  ).toHaveLength(3);
});

describe('typed text', () => {
  it('is kept when saving fails', async () => {
    fakeApi.setResponse('POST', '/notes', createProblemResponse(500, 'INTERNAL_ERROR'));
    await openNotes();
    await fillField('Note', TYPED_TEXT);

    await pressButton('Add note');

    await screen.findByText(/Something went wrong/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(TYPED_TEXT);
  });

  it('is restored after a restart', async () => {
    const adapters = await openNotes();
    await fillField('Note', TYPED_TEXT);
    screen.unmount();

    await renderApp({ routeName: ROUTES.NOTES, adapters });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(TYPED_TEXT);
  });

  it('is hidden from the next client on the phone', async () => {
    const adapters = await openNotes();
    await fillField('Note', TYPED_TEXT);
    screen.unmount();
    await adapters.sessionStore.saveSession({ token: 'other-token', clientId: createId(2) });

    await renderApp({ routeName: ROUTES.NOTES, adapters });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  it('is restored after another note is edited', async () => {
    await openNotes();
    await fillField('Note', TYPED_TEXT);

    await submitEdit('Tuesday, not Monday.');

    await screen.findByText('Note saved');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(TYPED_TEXT);
  });

  it('can be added as a new note when the edit is refused', async () => {
    const refusal = createProblemResponse(409, 'NOTE_EDIT_CLOSED');
    fakeApi.setResponse('PATCH', `/notes/${fakeApi.store.notes[0].id}`, refusal);
    await openNotes();
    await submitEdit(TYPED_TEXT);

    await pressButton('Add as new');

    await screen.findByText('Note added');
    expect(fakeApi.listRequests('POST', '/notes')).toMatchObject([{ body: { body: TYPED_TEXT } }]);
  });
});
