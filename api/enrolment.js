import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').EnrolmentDraft>} */
export function getEnrolmentDraft() {
  return httpClient.get('/enrolment/draft');
}

/**
 * @param {{ step?: number } & import('./schema').EnrolmentAnswers} changes
 * @returns {Promise<import('./schema').EnrolmentDraft>}
 */
export function updateEnrolmentDraft({ step, ...answersJson }) {
  return httpClient.patch('/enrolment/draft', { step, answersJson });
}

/** @returns {Promise<import('./schema').Client>} */
export function submitEnrolment() {
  return httpClient.post('/enrolment/submit');
}
