import { fireEvent, screen, within } from '@testing-library/react-native';

import { PASSWORD, signUpPlayer } from '../../../server/test/support/players';
import {
  comeBack,
  control,
  launch,
  launchAs,
  see,
  serverForApp,
  tap,
  type,
} from '../support/screens';

const server = serverForApp();
const twoPlayers = () =>
  Promise.all(['Ana Roy', 'Ben Oke'].map(name => signUpPlayer(server.url, { name })));

test('a newcomer records a result, and accepts the correction', async () => {
  const tom = await signUpPlayer(server.url, { name: 'Tom Berg' });
  launch();
  await tap('Sign up', 'tab');
  await type('E-mail', 'maya@example.com');
  await type('Password', PASSWORD);
  await tap('Create account');
  await type('Display name', 'Maya Lind');
  await tap(/^Country:/);
  await type('Search countries', 'scotland');
  await tap('United Kingdom');
  await tap('Save profile');

  await see('No matches yet — record your first');
  await tap('Record match');
  await tap('Choose opponent');
  await type('Search players by name', 'berg');
  await tap(/^Tom Berg/);
  await tap('Save');
  await see('Enter a score with at least one game won; 3-3 is not allowed.');
  await tap('I won 3-1', 'radio');
  await tap(/^Venue:/);
  await tap('Venue not listed');
  await type('Name', 'Old Mill');
  await type('City', 'York');
  await tap('Save venue');
  await see('Old Mill, York');
  await see('You beat Tom Berg 3-1. They will be asked to confirm.');
  await tap('Save');
  await see('Pending · waiting for Tom Berg');

  const [match] = await tom.matches();
  expect(match).toMatchObject({
    recorder_games: 3,
    opponent_games: 1,
    venue: { name: 'Old Mill' },
  });
  await tom.correct(match, { recorder_games: 2, opponent_games: 3 });
  await comeBack();
  await tap('Review correction');
  await see('Accepting validates it: you lost 2-3 to Tom Berg.');
  await tap('Accept');
  await see('Approved by both players');

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  expect(await tom.match(match)).toMatchObject({
    status: 'approved',
    recorder_games: 2,
    opponent_games: 3,
  });
});

test('an opponent corrects from their own side, and approves after a rejection', async () => {
  const [ana, ben] = await twoPlayers();
  const match = await ana.record(ben);
  await launchAs(ben);
  await tap(/^Ana Roy recorded a result/);
  await see('You lost 1-3 to Ana Roy. Approving locks the result.');
  await tap('Suggest correction');
  await tap('Send correction');
  await see('Change the score, the date or the venue.');
  await tap('My games: one more');
  await tap('Send correction');
  await see('Disputed · waiting for Ana Roy');

  const disputed = await ana.match(match);
  expect(disputed.corrections).toMatchObject([{ recorder_games: 3, opponent_games: 2 }]);
  await ana.reject(disputed);
  await comeBack();
  await see(/Ana Roy did not take your correction/);
  await tap('Approve');
  await see('Approved by both players');
  expect(await ana.match(match)).toMatchObject({ status: 'approved', opponent_games: 1 });
});

test('nobody approves a score that they did not see', async () => {
  const [ana, ben] = await twoPlayers();
  const match = await ana.record(ben);
  await launchAs(ben);
  await tap(/^Ana Roy recorded a result/);

  // The edit is made while the phone cannot hear of it, up to the moment of approval.
  let approving = false;
  server.signal.set(request => !(approving ||= request.endsWith('/approve')) && 503);
  await comeBack();
  await ana.edit(match, { opponent_games: 0 });
  await tap('Approve');
  await see('This match has changed');
  await see(/Now: Ana Roy 3, Ben Oke 0/);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect((await ana.match(match)).status).toBe('pending');

  await tap('I have seen the change');
  await tap('Approve');
  await see('Approved by both players');
});

test('a failed save keeps the form, and saving again makes one match', async () => {
  const [ana, ben] = await twoPlayers();
  await ben.approve(await ana.record(ben));
  await launchAs(ana);
  await see('Ben Oke');
  await tap('Record match');
  await tap('Ben Oke', 'radio');
  await tap('I lost 2-3', 'radio');
  server.signal.set(request => request === 'POST /matches' && 500);
  await tap('Save');
  await see("Couldn't save — try again");
  await see('The server has not confirmed this. Sending it again is safe.');
  for (const choice of ['Ben Oke', 'I lost 2-3']) {
    expect(await control(choice, 'radio')).toBeChecked();
  }

  server.signal.clear();
  await tap('Save');
  await see('Pending · waiting for Ben Oke');
  expect(await ben.matches()).toHaveLength(2);
});

test('a correction that arrived unnoticed is not passed off as the later one', async () => {
  const [ana, ben] = await twoPlayers();
  const match = await ana.record(ben);
  await launchAs(ben);
  await tap(/^Ana Roy recorded a result/);
  await tap('Suggest correction');
  await tap('I lost 0-3', 'radio');
  server.signal.set(request => (request.endsWith('/corrections') ? 'reply_as_504' : 503));
  await comeBack();
  await tap('Send correction');
  await see('No answer came. This may have gone through.');

  server.signal.set(request => !request.endsWith('/corrections') && 503);
  await tap('I lost 2-3', 'radio');
  await tap('Send correction');
  await see('Your first correction had arrived after all, so that one stands.');
  expect((await ana.match(match)).corrections).toMatchObject([{ opponent_games: 0 }]);
});

test('an edit that would not ask a decliner again says so', async () => {
  const [ana, ben] = await twoPlayers();
  await ben.decline(await ana.record(ben));
  await launchAs(ana);
  await tap(/^You beat Ben Oke 3-1/);
  await tap('Edit');
  await tap('Save');
  await see('Nothing has changed, so they would not be asked again.');

  // One sheet follows another here, which iOS must be given time for.
  await tap(/^Opponent:/);
  await tap('Not on the app');
  await type('Their name', 'Uncle Ray');
  await tap('Use this name');
  await tap('Save');
  await see('Pending · not on the app');
  expect(await ben.matches()).toEqual([]);
});

test('Statistics draws its chart, and a head-to-head row opens those matches', async () => {
  const [ana, ben] = await twoPlayers();
  await ana.record(ben);
  await ana.record('Uncle Ray', { recorder_games: 1, opponent_games: 1 });
  await launchAs(ana);
  await tap('Statistics', 'tab');
  await see('50%');
  const chart = screen.getByRole('img', { name: /^Matches per month.*May 2024: 2$/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(within(chart).getByText('2')).toBeOnTheScreen();

  await tap('Uncle Ray: played 1, won 0, lost 0, drawn 1');
  await tap('See this match');
  await see('Showing 1 match');
});
