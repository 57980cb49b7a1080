const ACCEPTANCE_COLUMNS =
  'terms_url, enrolment_fee_cents, monthly_fee_cents, unlock_fee_cents, accepted_at';

export async function insertTermsAcceptance(transaction, clientId, settings) {
  const { termsUrl, enrolmentFeeCents, monthlyFeeCents, unlockFeeCents } = settings;
  await transaction.executeStatement(
    `INSERT INTO terms_acceptances (client_id, ${ACCEPTANCE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [clientId, termsUrl, enrolmentFeeCents, monthlyFeeCents, unlockFeeCents, new Date()],
  );
}

export function findTermsAcceptance(database, clientId) {
  return database.queryRow(
    `SELECT ${ACCEPTANCE_COLUMNS} FROM terms_acceptances WHERE client_id = $1`,
    [clientId],
  );
}
