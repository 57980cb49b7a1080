import { assertDeliveryAccepted } from './deliveryErrors.js';

const TIMEOUT_MS = 10_000;
const PERMANENT_STATUSES = [400, 403];

// Printable ASCII without the backtick is in the GSM alphabet. Other text needs UCS-2, which fits
// 70 characters in a message instead of 160.
const GSM_TEXT_PATTERN = /^[\n -_a-~]*$/;
const GSM_CODING = '0';
const UCS2_CODING = '2';

export function createKannelSmsSender({ url, username, password, from }) {
  return {
    async sendSms({ to, text }) {
      const response = await fetch(`${url}/cgi-bin/sendsms`, {
        method: 'POST',
        headers: {
          'Content-Type': 'text/plain; charset=UTF-8',
          'X-Kannel-Username': username,
          'X-Kannel-Password': password,
          'X-Kannel-From': from,
          'X-Kannel-To': to,
          'X-Kannel-Coding': GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING,
        },
        body: text,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await assertDeliveryAccepted(response, {
        gatewayName: 'Kannel',
        permanentStatuses: PERMANENT_STATUSES,
      });
    },
  };
}
