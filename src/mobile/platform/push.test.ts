import { LIVE_CLOSE_UNAUTHORIZED } from '@reliefmark/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { createVirtualClock } from '../../../test/fakes/virtualClock';
import { createWebSocketPushService } from './push';

/** A registered service whose first socket is open and has received `ready`. */
function createFixture() {
  const clock = createVirtualClock();
  const sockets = [];
  const service = createWebSocketPushService('https://reliefmark.test', clock, url => {
    sockets.push({ url, send: vi.fn(), close: vi.fn() });
    return sockets.at(-1);
  });
  const onMessage = vi.fn();
  const receiveMessage = type => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  service.onMessage(onMessage);
  service.register('token');
  sockets[0].onopen();
  receiveMessage('ready');
  return { clock, onMessage, receiveMessage, service, sockets };
}

afterEach(() => vi.restoreAllMocks());

test('sends the token as the first message, not in the URL', () => {
  const [socket] = createFixture().sockets;
  expect(socket.url).toBe('wss://reliefmark.test/sync/live');
  expect(socket.send.mock.calls).toEqual([['{"token":"token"}']]);
});

test('asks for a sync on ready, on sync_required and when the session is refused, and on nothing else', () => {
  const { onMessage, receiveMessage, sockets } = createFixture();
  ['pong', 'type_from_a_newer_server'].forEach(receiveMessage);
  ['<html>', 'null'].forEach(data => sockets[0].onmessage({ data }));
  expect(onMessage).toHaveBeenCalledTimes(1);
  receiveMessage('sync_required');
  sockets[0].onclose({ code: LIVE_CLOSE_UNAUTHORIZED });
  expect(onMessage.mock.calls).toEqual(Array(3).fill([{ type: 'sync_required' }]));
});

test('pings after 45 s of silence and reconnects when no reply comes in 20 s', async () => {
  const { clock, receiveMessage, sockets } = createFixture();
  await clock.advanceBy(45_000);
  expect(sockets[0].send).toHaveBeenLastCalledWith('{"type":"ping"}');
  receiveMessage('pong');
  await clock.advanceBy(64_999);
  expect(sockets[0].close).not.toHaveBeenCalled();
  await clock.advanceBy(1001);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]],
])(
  'with jitter %d reconnects after %j ms, and starts over once ready',
  async (jitter, delaysMs) => {
    vi.spyOn(Math, 'random').mockReturnValue(jitter);
    const { clock, receiveMessage, sockets } = createFixture();
    async function expectReconnectAfter(delayMs: number) {
      const socketCount = sockets.length;
      sockets.at(-1).onclose({ code: 1006 });
      await clock.advanceBy(delayMs - 1);
      expect(sockets).toHaveLength(socketCount);
      await clock.advanceBy(1);
      expect(sockets).toHaveLength(socketCount + 1);
    }
    for (const delayMs of delaysMs) await expectReconnectAfter(delayMs);
    receiveMessage('ready');
    await expectReconnectAfter(delaysMs[0]);
  },
);

test('registering again replaces the socket, and unregistering leaves no socket or timer', () => {
  const { clock, service, sockets } = createFixture();
  service.register('second token');
  service.unregister();
  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1, 1]);
  expect(clock.countTimers()).toBe(0);
});
