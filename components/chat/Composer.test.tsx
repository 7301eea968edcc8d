import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CHAT_LIMITS } from '@/domain/chat/limits';
import { AppError } from '@/domain/errors/AppError';
import { useUnsentStore } from '@/hooks/chat/unsentStore';
import { registerServices } from '@/hooks/core/services';
import { Composer } from './Composer';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('@/hooks/alerts/requestPushPermission', () => ({ requestPushPermission: jest.fn() }));

const sendMessage = jest.fn();

beforeEach(() => {
  sendMessage.mockReset();
  useUnsentStore.setState({ drafts: [], outbox: [] });
  registerServices({ loadLazyServices: async () => ({ chat: { sendMessage } }) });
});

const renderComposer = (contactError = null) =>
  render(
    <SafeAreaInsetsContext value={{ bottom: 34 }}>
      <Composer conversation={{ id: 'listing_buyer' }} userId="buyer" contactError={contactError} />
    </SafeAreaInsetsContext>,
  );

async function typeAndSend(text) {
  await fireEvent.changeText(screen.getByTestId('message-input'), text);
  await fireEvent.press(screen.getByRole('button'));
}

test('Send writes the trimmed text with its line breaks', async () => {
  await renderComposer();
  await typeAndSend(' Hello\nשלום ');
  expect(sendMessage.mock.calls).toMatchObject([[{ text: 'Hello\nשלום' }]]);
});

test('text over the limit stays in the input and is not sent', async () => {
  const text = 'a'.repeat(CHAT_LIMITS.messageLength + 1);
  await renderComposer();
  await typeAndSend(text);
  expect(sendMessage).not.toHaveBeenCalled();
  expect(screen.getByTestId('message-input')).toHaveDisplayValue(text);
});

test('a contact error disables the input', async () => {
  await renderComposer(new AppError('chat.errors.blockedByUser'));
  expect(screen.getByTestId('message-input')).toBeDisabled();
});
