import { expect } from '@playwright/test';

/** What a user does with the app. Screens stay mounted under each other, so only visible text counts. */
export function createAppDriver({ page, server, previewUrl }) {
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const pressButton = (name) => getButton(name).click();
  const openTab = (label) => page.getByRole('tab', { name: `${label} tab` }).click();
  const launch = () => page.goto(previewUrl);

  /** Launches the app with the session of a client from the factories. */
  async function launchAs({ id, token }) {
    await page.addInitScript(
      (session) => {
        // A reload must not restore a session that the app has deleted.
        if (sessionStorage.getItem(session.token)) return;
        sessionStorage.setItem(session.token, 'injected');
        localStorage.clear();
        localStorage.setItem('session', JSON.stringify(session));
      },
      { token, clientId: id },
    );
    await launch();
  }

  function readEmailedCode(email) {
    const messages = server.sentMessages.filter((message) => message.to === email);
    return messages.map(({ text }) => text.match(/^\d{6}$/m)?.[0]).findLast(Boolean);
  }

  /** Signs in from the Welcome screen with the code that the server sends by SMTP. */
  async function signIn(email) {
    await pressButton('Continue with email');
    await getField('Email address').fill(email);
    await pressButton('Email me a code');
    await expect(getText('Check your email')).toBeVisible();
    await getField('6-digit code').fill(readEmailedCode(email));
  }

  async function setOffline(isOffline) {
    await page.context().setOffline(isOffline);
    // NetInfo listens for this event, which Chromium's offline emulation does not always fire.
    await page.waitForFunction((expected) => navigator.onLine === expected, !isOffline);
    await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  return {
    getText,
    getButton,
    getField,
    pressButton,
    openTab,
    launch,
    launchAs,
    readEmailedCode,
    signIn,
    setOffline,
  };
}
