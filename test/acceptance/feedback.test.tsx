import {act, fireEvent} from '@testing-library/react-native';
import {createFeedbackClient} from '../../services/feedbackClient';
import {startStandInFeedbackServer} from '../standInFeedbackServer';
import {
  getScreen,
  launchToCamera,
  press,
  relaunchApp,
  runAndSettle,
} from '../support/app';
import {DIAGNOSTICS} from '../support/createFeedback';
import {createTestServices} from '../support/services';

const TEXT = 'The torch stays on after a video.';

let server;
let feedbackClient;

beforeEach(async () => {
  server = await startStandInFeedbackServer();
  feedbackClient = createFeedbackClient(server.url);
  jest.spyOn(feedbackClient, 'send');
});

afterEach(() => server.stop());

const openFeedback = async () => {
  await press('Settings');
  await press(/^Send feedback/);
};

const launchToFeedback = async (overrides = {}) => {
  const app = await launchToCamera({
    ...createTestServices(),
    appInfo: DIAGNOSTICS,
    feedbackClient,
    ...overrides,
  });
  await openFeedback();
  return app;
};

const getMessageField = () => getScreen().getByLabelText('Message');

const typeMessage = text =>
  runAndSettle(() => fireEvent.changeText(getMessageField(), text));

const waitForRequests = () =>
  act(() =>
    Promise.all(feedbackClient.send.mock.results.map(({value}) => value)),
  );

const sendMessage = async text => {
  await typeMessage(text);
  await press('Send');
  await waitForRequests();
};

const expectText = text =>
  expect(getScreen().getByText(text)).toBeOnTheScreen();

describe('queue', () => {
  it('acceptance check 11: feedback is queued in airplane mode and sent on reconnection', async () => {
    const {services} = await launchToFeedback();
    await runAndSettle(() => services.networkStatus.connected.set(false));

    await sendMessage(TEXT);
    expectText('Queued');

    await runAndSettle(() => services.networkStatus.connected.set(true));
    await waitForRequests();
    expectText('Sent');
    expect(server.requestBodies).toMatchObject([{text: TEXT}]);
  });

  it('sends a failed message with Try again', async () => {
    server.mode = 'refuse';
    await launchToFeedback();
    await sendMessage(TEXT);
    expectText('Failed');

    server.mode = 'ok';
    await press('Try again');
    await waitForRequests();

    expectText('Sent');
  });

  it('deletes a failed message after confirmation', async () => {
    server.mode = 'refuse';
    await launchToFeedback();
    await sendMessage(TEXT);

    await press('Delete');
    await press('Delete');

    expect(getScreen().queryByText(TEXT)).toBeNull();
  });

  it('explains that a build without a URL cannot send', async () => {
    await launchToFeedback({feedbackClient: null});

    expectText(/can’t send feedback/);
  });
});

describe('form', () => {
  it('sends the selected category', async () => {
    await launchToFeedback();

    await press('Billing', 'radio');
    await sendMessage(TEXT);

    expect(server.requestBodies).toMatchObject([{category: 'billing'}]);
  });

  it('shows every diagnostic that it sends', async () => {
    await launchToFeedback();

    await press('Include diagnostics', 'switch');
    Object.values(DIAGNOSTICS).forEach(expectText);
    await sendMessage(TEXT);

    expect(server.requestBodies[0].diagnostics).toEqual(DIAGNOSTICS);
  });

  it('counts an emoji as one character', async () => {
    await launchToFeedback();

    await typeMessage('📷📷📷');

    expectText('3 / 2,000');
  });

  it('refuses to send 9 characters', async () => {
    await launchToFeedback();

    await sendMessage('123456789');

    expectText('Write at least 10 characters.');
    expect(server.requestBodies).toEqual([]);
  });

  it('shows no error for a short text before Send', async () => {
    await launchToFeedback();

    await typeMessage('The');

    expect(getScreen().queryByText(/at least 10/)).toBeNull();
  });

  it('shows an error as soon as the text exceeds 2,000 characters', async () => {
    await launchToFeedback();

    await typeMessage('a'.repeat(2001));

    expectText('Too long by 1 character.');
  });

  it('is empty after sending', async () => {
    await launchToFeedback();

    await sendMessage(TEXT);

    expect(getMessageField()).toHaveDisplayValue('');
  });

  it('keeps the text when it cannot be stored', async () => {
    const {services} = await launchToFeedback();
    await typeMessage(TEXT);
    jest
      .spyOn(services.keyValueStore, 'setItem')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await press('Send');

    expectText(/Couldn’t save your message/);
    expect(getMessageField()).toHaveDisplayValue(TEXT);
  });

  it('restores unsent text after Back and a relaunch', async () => {
    const app = await launchToFeedback();
    await typeMessage(TEXT);
    await press('Back');

    await relaunchApp(app);
    await openFeedback();

    expect(getMessageField()).toHaveDisplayValue(TEXT);
  });
});

it('shows no error after a double tap on Send', async () => {
  await launchToFeedback();
  await sendMessage(TEXT);

  await press('Send');

  expect(getScreen().queryByText(/Write at least/)).toBeNull();
});
