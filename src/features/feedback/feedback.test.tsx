import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { doubleTapButton } from '../../../test/double-tap';
import { emitKeyboardEvent } from '../../../test/keyboard';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { PHONE_WINDOW } from '../../../test/window';

const CARD_URL = '/feedback?poemNumber=17';
const MESSAGE = 'The sound stops.';
const SENT_TITLE = 'Sent. Thank you!';

function queryField() {
  return screen.queryByLabelText('Details');
}

async function enterText(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Details'), text);
}

async function renderFilledForm(options: Parameters<typeof renderApp>[0] = {}) {
  const { services } = await renderApp({ url: '/feedback', ...options });
  await enterText(MESSAGE);
  return services.feedback;
}

describe('draft', () => {
  test('a card error shows the card', async () => {
    await renderApp({ url: CARD_URL });
    expect(screen.getByRole('group', { name: /^からくれないに/ })).toBeOnTheScreen();
  });

  test('a card error carries the poem number and the selected topics', async () => {
    const { composedDrafts } = await renderFilledForm({ url: CARD_URL });
    for (const topic of ['Reading', 'Recitation', 'Reading']) await pressControl(topic, 'checkbox');
    await pressControl('Send by email');
    expect(composedDrafts).toMatchObject([
      { kind: 'cardError', poemNumber: 17, topics: ['recitation'], text: MESSAGE },
    ]);
  });

  test('a request carries neither the poem number nor the topics', async () => {
    const { composedDrafts } = await renderFilledForm({ url: CARD_URL });
    await pressControl('Recitation', 'checkbox');
    await pressControl('Request', 'radio');
    await pressControl('Send by email');
    expect(composedDrafts).toMatchObject([
      { kind: 'request', poemNumber: null, topics: [], text: MESSAGE },
    ]);
  });

  test.each(['', '0', '101', '1.5', 'abc', '1&poemNumber=2'])(
    'poemNumber=%s opens a general form',
    async (poemNumber) => {
      await renderApp({ url: `/feedback?poemNumber=${poemNumber}` });
      expect(screen.getByRole('radio', { name: 'Bug' })).toBeChecked();
      expect(screen.queryByRole('radio', { name: 'Card error' })).toBeNull();
    },
  );

  test('blank text is refused with a message', async () => {
    const { composedDrafts } = await renderFilledForm();
    await enterText(' \u3000\n');
    await pressControl('Send by email');
    expect(screen.getByRole('alert')).toHaveTextContent('Write a few words before you send.');
    expect(composedDrafts).toEqual([]);
  });

  test('1,000 astral characters with surrounding whitespace are accepted', async () => {
    const { composedDrafts } = await renderFilledForm();
    await enterText(` ${'𠮷'.repeat(1000)}\n`);
    expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
    await pressControl('Send by email');
    expect(composedDrafts).toHaveLength(1);
  });

  test.each([1001, 50_000])(
    'a paste of %i characters is refused and kept whole',
    async (length) => {
      const { composedDrafts } = await renderFilledForm();
      await enterText('あ'.repeat(length));
      expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it to 1000 characters/);
      await pressControl('Send by email');
      expect(composedDrafts).toEqual([]);
      expect(queryField()).toHaveDisplayValue('あ'.repeat(length));
    },
  );

  test('a short window hides the send button only while the keyboard is open', async () => {
    await renderFilledForm({ window: { ...PHONE_WINDOW, width: 320, height: 568 } });
    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryByRole('button', { name: 'Send by email' })).toBeNull();
    await pressControl('Hide the keyboard');
    await emitKeyboardEvent('keyboardDidHide');
    expect(screen.getByRole('button', { name: 'Send by email' })).toBeEnabled();
  });
});

describe('delivery', () => {
  test('a mail sent from the composer does not use the backend', async () => {
    const { sentDrafts } = await renderFilledForm({ scenarios: ['mailSent'] });
    await pressControl('Send by email');
    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
    expect(sentDrafts).toEqual([]);
  });

  test('a cancelled mail keeps the draft', async () => {
    await renderFilledForm({ scenarios: ['mailCancelled'] });
    await pressControl('Send by email');
    expect(queryField()).toHaveDisplayValue(MESSAGE);
  });

  test('a mail with an unknown outcome keeps the draft', async () => {
    await renderFilledForm({ scenarios: ['mailOpened'] });
    await pressControl('Send by email');
    await pressControl('Back to my message');
    expect(queryField()).toHaveDisplayValue(MESSAGE);
  });

  test('without a composer, "Copied" shows and the backend is used only on request', async () => {
    const { sentDrafts } = await renderFilledForm();
    await pressControl('Send by email');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(sentDrafts).toEqual([]);
    await pressControl('Send from this app');
    expect(sentDrafts).toMatchObject([{ kind: 'bug', text: MESSAGE }]);
  });

  test('"Copied" names the support address', async () => {
    await renderFilledForm();
    await pressControl('Send by email');
    expect(screen.getByText(/an email to support@example\.com/)).toBeOnTheScreen();
  });

  test('a failed copy offers the backend without saying "Copied"', async () => {
    await renderFilledForm({ scenarios: ['clipboardFailure'] });
    await pressControl('Send by email');
    expect(screen.queryByText('Copied')).toBeNull();
    await pressControl('Send from this app');
    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['feedbackUnreachable', 'Could not send'],
    ['feedbackTimeout', 'Could not send'],
    ['feedbackRateLimited', 'Too many messages for now'],
  ] as const)('%s shows "%s" and keeps the draft', async (scenario, expectedTitle) => {
    await renderFilledForm({ scenarios: [scenario] });
    await pressControl('Send by email');
    await pressControl('Send from this app');
    await advanceTime(20_000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressControl('Back to my message');
    expect(queryField()).toHaveDisplayValue(MESSAGE);
  });

  test('a double tap sends once', async () => {
    const feedback = await renderFilledForm({ scenarios: ['feedbackTimeout'] });
    const sendSpy = jest.spyOn(feedback, 'send');
    await pressControl('Send by email');
    await doubleTapButton('Send from this app');
    expect(sendSpy).toHaveBeenCalledTimes(1);
  });
});

describe('closing', () => {
  test('an empty form closes without a question', async () => {
    await renderApp({ url: '/feedback' });
    await pressControl('Close');
    expect(router.canGoBack()).toBe(false);
  });

  test('closing with text asks first, and "Keep writing" keeps it', async () => {
    await renderFilledForm();
    await pressControl('Close');
    await pressControl('Keep writing');
    expect(queryField()).toHaveDisplayValue(MESSAGE);
  });

  test('back navigation with text asks first, and "Discard and close" closes', async () => {
    await renderFilledForm();
    await act(() => router.back());
    await pressControl('Discard and close');
    expect(router.canGoBack()).toBe(false);
  });

  test.each(['mailSent', 'mailOpened'] as const)('"Done" closes after %s', async (scenario) => {
    await renderFilledForm({ scenarios: [scenario] });
    await pressControl('Send by email');
    await pressControl('Done');
    expect(router.canGoBack()).toBe(false);
  });
});
