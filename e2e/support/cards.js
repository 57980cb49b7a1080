/** Fills the required fields of the open card sheet. */
export async function fillCardForm(app, number) {
  await app.getField('Card number').pressSequentially(number);
  await app.getField('Expiry').pressSequentially('845');
  await app.getField('Security code').fill('123');
}

/** On Payment methods. `cardName` is as in "Visa ending 4242". */
export function openCardOptions(page, cardName) {
  return page.getByRole('button', { name: `${cardName}, expiry` }).click();
}
