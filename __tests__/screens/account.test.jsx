import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { INVITE_CODE } from '../../dev/standIn/standIn.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import {
  fill,
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';
import { STAND_IN_URL, settle } from '../support/standInDevice.js';

const GREETING = /^Good (morning|afternoon|evening)$/;

describe('getting in, on a phone', () => {
  it('adds a server and signs in, after a wrong password', async () => {
    await renderApp();
    expect(screen.queryByText('Try the demo')).toBeNull();
    await press('Add server');
    await fill('Server URL', 'Stand-In.test:4440/');
    await press('Connect');
    await fill('Username', 'member');
    await fill('Password', 'not this one');
    await press('Sign in');
    await findText(/^Wrong username or password/);
    await fill('Password', TEST_PASSWORD);
    await press('Sign in');
    expect(await findText(GREETING)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Wrong username or password/),
    );
    expect(await findButton('Home')).toBeSelected();
    expect(await findButton('Library')).not.toBeSelected();
  });

  it('lets words double in size, and titles grow less', async () => {
    await renderApp();
    await press('Add server');
    expect(await findText('Connect')).toHaveProp('maxFontSizeMultiplier', 2);
    expect(await findText('Where is your music?')).toHaveProp(
      'maxFontSizeMultiplier',
      1.4,
    );
  });

  it('accepts a pasted invite link', async () => {
    await renderApp();
    await press('Add server');
    await fill('Server URL', `${STAND_IN_URL}/invite/${INVITE_CODE}`);
    await press('Connect');
    await fill('Username', 'kitchen');
    await fill('Password', 'long enough');
    await press('Accept invite');
    expect(await findText(GREETING)).toBeOnTheScreen();
  });

  it('refuses a used invite link before any form, and a typed code before the rest of it', async () => {
    await renderApp();
    await press('Add server');
    await fill('Server URL', `${STAND_IN_URL}/invite/USED`);
    await press('Connect');
    await findText('Invite no longer valid');
    expect(screen.queryByLabelText('Username')).toBeNull();
    await press('I have another code');
    await fill('Invite code', 'ALSO USED');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Invite no longer valid',
    );
  });

  it('takes a new password after a pasted reset link', async () => {
    await renderApp();
    await press('Add server');
    await fill('Server URL', `${STAND_IN_URL}/reset/${INVITE_CODE}`);
    await press('Connect');
    await fill('Password', 'long enough');
    await press('Save and sign in');
    expect(await findText(GREETING)).toBeOnTheScreen();
  });

  it('offers the demo where the build names one', async () => {
    const { services } = await renderApp({ demoServerUrl: STAND_IN_URL });
    await press('Try the demo');
    await findText(GREETING);
    expect(services.account.listener.get().user.role).toBe('guest');
  });
});

describe('a session that runs out', () => {
  async function runOut({ standIn, services }) {
    standIn.setMode('401');
    await act(services.account.listener.get().reachability.check);
    await act(settle);
    standIn.setMode('normal');
  }
  async function signInAs(username) {
    await fill('Username', username);
    await fill('Password', TEST_PASSWORD);
    await press('Sign in');
  }

  it('leads to Sign In with the server kept, and back to the page for that user alone', async () => {
    const app = await renderApp({ username: 'member' });
    await press(/^Overlap/);
    await runOut(app);
    await findText('Stand-in · stand-in.test:4440');
    await signInAs('member');
    await findButton('Play album');

    await runOut(app);
    await signInAs('owner');
    await findText(GREETING);
    expect(screen.queryByRole('button', { name: 'Play album' })).toBeNull();
  });

  it('leaves a guest at the demo button, even where a member has signed in before', async () => {
    const app = await renderApp({
      username: 'member',
      demoServerUrl: STAND_IN_URL,
    });
    await act(app.services.account.signOut);
    await press('Try the demo');
    await findText(GREETING);
    await runOut(app);
    expect(screen.queryByLabelText('Username')).toBeNull();
    expect(await findButton('Try the demo')).toBeOnTheScreen();
  });

  it('leaves a reset link open', async () => {
    const app = await renderApp({ username: 'member' });
    await press('Settings');
    await press('Add server');
    await fill('Server URL', `${STAND_IN_URL}/reset/${INVITE_CODE}`);
    await press('Connect');
    await fill('Password', 'long enough');
    await runOut(app);
    await press('Save and sign in');
    expect(await findButton('Sign out')).toBeOnTheScreen();
  });
});
