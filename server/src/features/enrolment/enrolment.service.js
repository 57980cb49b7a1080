import { UnprocessableError } from '../../http/errors.js';
import { formatDate } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import {
  findClient,
  updateClientDetails,
  updateClientState,
} from '../clients/clients.repository.js';
import { assertClientState } from '../clients/clientStates.js';
import { lockAccount, postLedgerEntry } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { insertVehicle } from '../vehicles/vehicles.repository.js';
import { deleteDraft, findDraft, mergeDraft } from './enrolment.repository.js';
import { parsePersonalAnswers } from './enrolmentAnswers.js';
import { evaluateEnrolment } from './enrolmentProgress.service.js';
import { insertTermsAcceptance } from './termsAcceptances.repository.js';

const CONFIRMATION_TEXT =
  'We have your enrolment and will review your documents. Bring your vehicle and your ID to your installation.';

export async function getDraft(database, clientId) {
  const draft = await findDraft(database, clientId);
  return draft ?? { clientId, step: 1, answersJson: {}, updatedAt: null };
}

export function updateDraft(database, clientId, changes) {
  return database.runTransaction(async (transaction) => {
    assertClientState(await lockAccount(transaction, clientId), ['prospect']);

    const draft = await mergeDraft(transaction, clientId, changes);
    // A prospect can book before submitting, so staff and reminders need the name and phone now.
    const details = parsePersonalAnswers(draft.answersJson, await getProgramSettings(transaction));
    await updateClientDetails(transaction, clientId, details);
    return draft;
  });
}

/** Resolves to the sentence that tells the client about the fee. */
async function postEnrolmentFee(transaction, clientId, { enrolmentFeeCents, currency }) {
  if (enrolmentFeeCents === 0) return 'There is no enrolment fee.';

  const { dueDate } = await postLedgerEntry(transaction, {
    clientId,
    kind: 'enrolment_fee',
    amountCents: enrolmentFeeCents,
    description: 'Enrolment fee',
  });
  const fee = formatCents(enrolmentFeeCents, currency);
  return `The enrolment fee of ${fee} is due by ${formatDate(dueDate)}.`;
}

/** Resolves to the client. A repeated call changes nothing. */
export function submitEnrolment(database, clientId) {
  return database.runTransaction(async (transaction) => {
    const { clientState } = await lockAccount(transaction, clientId);
    if (clientState !== 'prospect') return findClient(transaction, clientId);

    const { personalDetails, vehicle, incompleteSteps } = await evaluateEnrolment(
      transaction,
      clientId,
    );
    if (incompleteSteps.length > 0) {
      const detail = `incomplete steps: ${incompleteSteps.join(', ')}`;
      throw new UnprocessableError('ENROLMENT_INCOMPLETE', detail, { incompleteSteps });
    }

    await updateClientState(transaction, clientId, 'enrolled_pending');
    await insertVehicle(transaction, clientId, vehicle);
    await deleteDraft(transaction, clientId);
    const settings = await getProgramSettings(transaction);
    await insertTermsAcceptance(transaction, clientId, settings);
    const feeText = await postEnrolmentFee(transaction, clientId, settings);
    await createNotification(transaction, {
      clientId,
      kind: 'account',
      title: "You're enrolled",
      body: `${CONFIRMATION_TEXT} ${feeText}`,
      deepLink: DEEP_LINKS.home,
      isEmailed: true,
    });
    return updateClientDetails(transaction, clientId, personalDetails);
  });
}
