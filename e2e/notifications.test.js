import assert from 'node:assert/strict';

import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal } from './support/network.js';
import {
  notificationsOn,
  tapNotification,
  timesAsked,
  withNotifications,
} from './support/notifications.js';
import { eventually } from './support/waiting.js';

const tomsPhone = async (scene, answer) => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const phone = await scene.phoneOf(tom, { prepare: withNotifications(answer) });
  await phone.sees('No matches yet — record your first');
  assert.equal(await timesAsked(phone), 0);
  await maya.record(tom);
  await phone.refresh();
  await phone.offers('Inbox, 1 unread');
  return { maya, tom, phone };
};

journey('a new alert is shown once, a batch as one summary, and a tap opens it', async scene => {
  const { maya, tom, phone } = await tomsPhone(scene, 'granted');
  const shows = texts =>
    eventually(async () => assert.deepEqual(await notificationsOn(phone), texts));
  const first = 'New result to confirm: You lost 1-3 to Maya Lind on 4 May 2024.';
  await shows([first]);

  const reconnect = await loseSignal(phone);
  for (const day of [1, 2, 3]) await maya.record(tom, { played_on: `2024-06-0${day}` });
  await reconnect();
  await shows([first, '3 new alerts: Open your Inbox to see them.']);
  await tapNotification(phone);
  await phone.offers('Mark all as read');
  await tapNotification(phone);
  await moves.atMatch(phone);
  await phone.sees('Sat 4 May 2024');
  assert.equal(await timesAsked(phone), 1);
});

journey('refusing notifications breaks nothing, and is not asked about again', async scene => {
  const { maya, tom, phone } = await tomsPhone(scene, 'denied');
  await maya.record(tom, { played_on: '2024-06-01' });
  await phone.refresh();
  await phone.tap('Inbox, 2 unread');
  await phone.tap(/^New result to confirm/);
  await phone.tap('Approve');
  await phone.sees('Validated');
  assert.deepEqual([await timesAsked(phone), await notificationsOn(phone)], [1, []]);
});
