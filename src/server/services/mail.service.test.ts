import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../logger';
import { createMailService } from './mail.service';

const REQUEST = {
  to: 'unit7@city.example',
  language: 'en',
  template: 'invitation',
  values: { bodyName: 'City' },
} as const;

test("sendMail rejects before a phone's 20 s timeout when the mailer never answers", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const mail = createMailService({ sendMail: () => new Promise(() => {}) }, createLogger());
  const onRejected = vi.fn();
  mail.sendMail(REQUEST).catch(onRejected);
  await vi.advanceTimersByTimeAsync(16_000);
  expect(onRejected).toHaveBeenCalledOnce();
});

test('a failed notification is logged, and the queue sends the others', async () => {
  const sendMail = vi.fn().mockRejectedValueOnce(new Error('refused'));
  const write = vi.fn();
  const mail = createMailService({ sendMail }, createLogger({ write }));
  for (let index = 0; index < 10; index += 1) mail.queueNotification(REQUEST);
  await mail.flushNotifications();
  expect(sendMail).toHaveBeenCalledTimes(10);
  expect(write).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('mail delivery failed'));
});
