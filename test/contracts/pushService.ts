import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import type { AppPushService, Push, ServerPushService } from '@/domain/alerts/PushService';

interface PushFixture {
  userId: string;
  /** The adapter of a device that is signed in as `userId`. */
  app: AppPushService;
  server: ServerPushService;
  denyPermission(): void | Promise<void>;
  /** Resolves once the latest `app.listen` call is able to receive pushes. */
  waitUntilListening(): Promise<unknown>;
}

const PUSH: Push = {
  title: 'ירידת מחיר',
  body: '"40,000" → <36,000>\n',
  data: { path: '/search?q=a%20b&box=1' },
};

/** The behaviour required of every push adapter. `createFixture` must return a new user. */
export function describePushContract(createFixture: () => PushFixture) {
  describe('PushService contract', () => {
    let fixture: PushFixture;
    let stopListening: (() => void) | undefined;

    const sendPush = (userId: string, title = PUSH.title) =>
      fixture.server.send(userId, title, PUSH.body, PUSH.data);

    async function startListening() {
      const receivedPushes: Push[] = [];
      const firstPush = new Promise<Push>((resolve) => {
        function recordPush(push: Push) {
          receivedPushes.push(push);
          resolve(push);
        }
        stopListening = fixture.app.listen({ arrived: recordPush, tapped: () => undefined });
      });
      await fixture.waitUntilListening();
      return { receivedPushes, firstPush };
    }

    beforeEach(() => {
      fixture = createFixture();
    });

    afterEach(() => stopListening?.());

    test('register resolves to a token when permission is granted', async () => {
      expect(await fixture.app.register()).toMatch(/^.{1,4096}$/);
    });

    test('register resolves to null when permission is denied', async () => {
      await fixture.denyPermission();
      expect(await fixture.app.register()).toBeNull();
    });

    describe('after registering', () => {
      beforeEach(() => fixture.app.register());

      test('a push arrives unchanged', async () => {
        const { firstPush } = await startListening();
        await sendPush(fixture.userId);
        expect(await firstPush).toMatchObject({ ...PUSH });
      });

      test("another user's push does not arrive", async () => {
        const { firstPush } = await startListening();
        await sendPush('otherUser', 'Other');
        await sendPush(fixture.userId, 'Own');
        expect((await firstPush).title).toBe('Own');
      });

      test('a push sent before listening does not arrive', async () => {
        await sendPush(fixture.userId, 'Earlier');
        const { firstPush } = await startListening();
        await sendPush(fixture.userId, 'Later');
        expect((await firstPush).title).toBe('Later');
      });

      test('a push sent after unregister does not arrive', async () => {
        const { firstPush } = await startListening();
        await fixture.app.unregister();
        await sendPush(fixture.userId, 'Unregistered');
        await fixture.app.register();
        await sendPush(fixture.userId, 'Registered');
        expect((await firstPush).title).toBe('Registered');
      });

      test('a removed listener receives nothing', async () => {
        const removedListener = await startListening();
        stopListening?.();
        const activeListener = await startListening();
        await sendPush(fixture.userId);
        await activeListener.firstPush;
        expect(removedListener.receivedPushes).toEqual([]);
      });
    });
  });
}
