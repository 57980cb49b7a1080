import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { readEnvironment } from '../src/config.js';
import { runEntryPoint } from '../src/entryPoint.js';
import { getDatabaseUrl } from './databaseAdmin.js';
import { startDevServer } from './devServer.js';
import { TEST_CARDS } from './gateways/testCards.js';
import { TEST_LOGINS } from './seed/testLogins.js';

function printOneTimeCode({ to, subject, text }) {
  const code = text.match(/^\d{6}$/m)?.[0];
  if (code) console.log(`${subject} for ${to}: ${code}`);
}

function printSummary({ apiUrl, consoleUrl }) {
  const formatRow = (name, description) => `  ${name.padEnd(24)}${description}`;
  const lines = [
    'Pacewell is running.',
    formatRow('Browser preview', 'http://localhost:8081/preview.html (served by Metro)'),
    formatRow('Dev console', consoleUrl),
    formatRow('API', apiUrl),
    'Test logins (each sign-in code is printed here; any other address is a new client)',
    ...Object.values(TEST_LOGINS).map((login) => formatRow(login.client.email, login.description)),
    'Test cards (any future expiry and security code)',
    ...Object.values(TEST_CARDS).map((card) => formatRow(card.number, card.description)),
  ];
  console.log(lines.join('\n'));
}

await runEntryPoint(async () => {
  const { PORT = 4000, DEV_CONSOLE_PORT = 4001 } = readEnvironment();
  const devServer = await startDevServer({
    databaseUrl: getDatabaseUrl(),
    port: PORT,
    consolePort: Number(DEV_CONSOLE_PORT),
    fileDirectory: fileURLToPath(new URL('../.data/files', import.meta.url)),
    onEmail: printOneTimeCode,
  });
  printSummary(devServer);

  closeWithGrace({ delay: 5000, logger: false }, async ({ err: error }) => {
    if (error) console.error(error);
    await devServer.stopDevServer();
  });
});
