const SETTINGS_COLUMNS = `name, support_phone, support_email, postal_address, privacy_url,
  terms_url, currency, country, time_zone, enrolment_fee_cents, monthly_fee_cents,
  unlock_fee_cents, required_document_types`;
const SETTINGS_PLACEHOLDERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

export function findProgramSettings(database) {
  return database.queryRow(`SELECT ${SETTINGS_COLUMNS} FROM program_settings`);
}

export async function upsertProgramSettings(database, settings) {
  await database.executeStatement(
    `INSERT INTO program_settings (${SETTINGS_COLUMNS}) VALUES (${SETTINGS_PLACEHOLDERS})
     ON CONFLICT (is_singleton) DO UPDATE SET (${SETTINGS_COLUMNS}) = (${SETTINGS_PLACEHOLDERS})`,
    [
      settings.name,
      settings.supportPhone,
      settings.supportEmail,
      settings.postalAddress,
      settings.privacyUrl,
      settings.termsUrl,
      settings.currency,
      settings.country,
      settings.timeZone,
      settings.enrolmentFeeCents,
      settings.monthlyFeeCents,
      settings.unlockFeeCents,
      settings.requiredDocumentTypes,
    ],
  );
}

export async function hasFinancialRecords(database) {
  const { hasRecords } = await database.queryRow(
    'SELECT EXISTS (SELECT FROM ledger_entries) OR EXISTS (SELECT FROM payments) AS has_records',
  );
  return hasRecords;
}
