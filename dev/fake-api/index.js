import { FAULT_MODES } from '../../server/dev/faultInjection.js';
import { startFakeApi } from './fakeApi.js';

const { url } = await startFakeApi({ port: process.env.PORT ?? 4000 });

console.log(`The fake API is running at ${url}. Any email address and any 6 digits sign in.
Browser preview: http://localhost:8081/preview.html
Fault modes (${FAULT_MODES.join(', ')}): curl -X PUT --json '{"mode":"slow"}' ${url}/fault`);
