import { ApiError } from '@reliefmark/domain';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { NetworkError } from '../apiClient';
import { parseEmailList } from './emailList';
import { sendInvitations } from './invitations';

const TWENTY_ADDRESSES = Array.from(
  { length: 20 },
  (_, index) => `unit${index}@city.example`,
).join();

function rejectAsInUse() {
  return Promise.reject(new ApiError('email_in_use', 'email is already registered'));
}

async function runBatch(text, { sendRequest, loadMembers = async () => [], ...overrides }) {
  const membership = createStore(() => ({ version: 0, members: [] }));
  const reloadMembers = async () => membership.setState({ members: await loadMembers() });
  const { results, error } = await sendInvitations(
    { sendRequest },
    { membership, reloadMembers },
    {
      entries: parseEmailList(text),
      role: 'responder',
      allowedDomains: ['city.example'],
      signal: new AbortController().signal,
      onProgress() {},
      ...overrides,
    },
  );
  return { statuses: results.map(({ status }) => status), error };
}

test('sends only valid addresses within the allowed domains', async () => {
  const sendRequest = vi.fn(async () => ({}));
  const report = await runBatch('a@notcity.example b@city c@fire.city.example', { sendRequest });
  expect(report).toEqual({
    statuses: ['domain_not_allowed', 'invalid_email', 'invited'],
    error: null,
  });
  expect(sendRequest.mock.calls).toEqual([
    ['POST', '/users/invite', { body: { email: 'c@fire.city.example', role: 'responder' } }],
  ]);
});

test('tells own members from users of another body by the reloaded member list', async () => {
  const { statuses } = await runBatch('a@city.example b@city.example c@city.example', {
    sendRequest: rejectAsInUse,
    loadMembers: async () => [
      { email: 'a@city.example', active: true },
      { email: 'b@city.example', active: false },
    ],
  });
  expect(statuses).toEqual(['existing_member', 'deactivated_member', 'email_in_use']);
});

test('does not attribute an address to another body when the member list cannot be reloaded', async () => {
  const error = new NetworkError('GET /users received no response');
  const report = await runBatch('a@city.example', {
    sendRequest: rejectAsInUse,
    loadMembers: () => Promise.reject(error),
  });
  expect(report).toEqual({ statuses: ['not_sent'], error });
});

test('stops at a network failure and marks the remaining addresses as not sent', async () => {
  const error = new NetworkError('POST /users/invite received no response');
  const sendRequest = vi.fn().mockResolvedValueOnce({}).mockRejectedValue(error);
  const report = await runBatch(TWENTY_ADDRESSES, { sendRequest });
  expect(report).toEqual({ statuses: ['invited', ...Array(19).fill('not_sent')], error });
  expect(sendRequest.mock.calls.length).toBeLessThanOrEqual(5);
});

test('sends no further request after an abort', async () => {
  const controller = new AbortController();
  const sendRequest = vi.fn(async () => controller.abort());
  const { statuses } = await runBatch(TWENTY_ADDRESSES, { sendRequest, signal: controller.signal });
  expect(statuses).toEqual(['invited', ...Array(19).fill('not_sent')]);
  expect(sendRequest).toHaveBeenCalledOnce();
});
