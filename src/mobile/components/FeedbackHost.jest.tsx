import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { IS_ANDROID } from '../../../test/native/support/nativeEvents';
import { RuntimeContext, type RuntimeContextValue } from '../hooks/useRuntime';
import { createSystemClock } from '../platform/system';
import { createI18n } from '../services/localization';
import { createFeedbackStore } from '../stores/feedbackStore';
import { FeedbackHost } from './FeedbackHost';
import { ModalSheet } from './ModalSheet';

test('a confirmation over a sheet is a second native modal only on Android', async () => {
  jest.useFakeTimers();
  const adapters = { clock: createSystemClock(), haptics: { triggerFeedback: jest.fn() } };
  const feedback = createFeedbackStore(adapters);
  const onAnswer = jest.fn();
  render(
    <RuntimeContext value={{ adapters, stores: { feedback } } as unknown as RuntimeContextValue}>
      <I18nextProvider i18n={createI18n('en')}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <FeedbackHost />
          <ModalSheet title="Edit name" onClose={jest.fn()} />
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </RuntimeContext>,
  );

  const confirmation = { title: 'Discard?', message: 'It is not saved.', confirmLabel: 'Discard' };
  act(() => void feedback.getState().requestConfirmation(confirmation).then(onAnswer));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(IS_ANDROID ? 2 : 1);

  // Ends the double-tap guard.
  act(() => jest.runOnlyPendingTimers());
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(screen.queryByText('Discard?')).toBeNull();
  jest.useRealTimers();
});
