import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readCoachLink } from '../../src/lib/coach/coachLink';
import { buildFolderLink, listPackageNames } from '../store/coach/coachBuilders';
import { advanceTime, emitEvent, openTab, pressButton, renderApp } from '../support/app';
import { buildSession, buildShow, grantPremium } from '../support/builders';
import { createTestServices } from '../support/services';

jest.mock('../../src/lib/export/contactSheet', () => require('../lib/export/mockContactSheet'));

const FILE_NAMES = listPackageNames('2027-01-08_0900');

let services;
let checkInId;

async function sendInAirplaneMode() {
  services.network.setOnline(false);
  await renderApp(services);
  await pressButton(/^Review/);
  await pressButton('Send to coach');
}

function reconnectNetwork() {
  return emitEvent(() => services.network.setOnline(true));
}

beforeEach(async () => {
  services = await createTestServices();
  checkInId = await buildSession(services, { show: await buildShow(services), poseCount: 2 });
  await grantPremium(services);
});

test('a check-in for the folder is pending in airplane mode and uploads on reconnect', async () => {
  await buildFolderLink(services);
  await sendInAirplaneMode();
  expect(screen.getByText('1 check-in will go out when you reconnect.')).toBeOnTheScreen();
  expect(services.coachFolder.listFileNames()).toEqual([]);

  await reconnectNetwork();

  expect(services.coachFolder.listFileNames()).toEqual(FILE_NAMES);
  expect((await readCoachLink(services)).pendingCheckInIds).toEqual([]);
});

test('a pending e-mail is offered on reconnect and goes out with one tap', async () => {
  services.sharing.result = Platform.select({ ios: 'shared', android: 'unknown' });
  await sendInAirplaneMode();
  await reconnectNetwork();
  expect(services.sharing.shares).toEqual([]);

  await pressButton('Send');
  await advanceTime(500);
  if (Platform.OS === 'android') {
    await pressButton('I sent it');
  }

  expect(services.sharing.shares[0].files.map((file) => file.name)).toEqual(FILE_NAMES);
  expect(await readCoachLink(services)).toMatchObject({
    pendingCheckInIds: [],
    emailedCheckInIds: [checkInId],
  });
});

test('Send now hands a pending e-mail to the mail app although the phone reports no internet', async () => {
  await sendInAirplaneMode();
  await openTab('Settings');
  await pressButton(/^Coach sharing/);

  await pressButton(/, Pending$/);
  await pressButton('Send now');
  await advanceTime(500);

  expect(services.sharing.shares).toHaveLength(1);
});
