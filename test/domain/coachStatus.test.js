import {
  COACH_DETAILS_SCHEMA,
  getCheckInStatus,
  getQueueNotice,
} from '../../src/domain/coachStatus';

const LINK = {
  method: 'folder',
  folderState: 'ok',
  pendingCheckInIds: [],
  uploadedCheckInIds: [],
  emailedCheckInIds: [],
};

function getNotice({ isOnline = true, syncStatus = 'ok', ...linkFields }) {
  return getQueueNotice({ link: { ...LINK, ...linkFields }, isOnline, syncStatus });
}

test.each([
  [{}, 'Not sent'],
  [{ uploadedCheckInIds: ['a'] }, 'In folder'],
  [{ emailedCheckInIds: ['a'] }, 'Shared'],
  [{ uploadedCheckInIds: ['a'], pendingCheckInIds: ['a'] }, 'Pending'],
])('the status of a check-in with %j is %s', (linkFields, title) => {
  expect(getCheckInStatus({ ...LINK, ...linkFields }, 'a').title).toBe(title);
});

test.each([
  [{ folderState: 'broken' }, 'Coach folder is out of reach', 'reconnect'],
  [{ folderState: 'disconnected' }, 'No coach folder connected', 'reconnect'],
  [{ isOnline: false }, 'You’re offline', 'retry'],
  [{ syncStatus: 'offline' }, 'Can’t reach your cloud', 'retry'],
  [{ syncStatus: 'failed' }, 'Couldn’t copy to the folder', 'retry'],
  [{ syncStatus: 'syncing' }, 'Sending to your coach', null],
  [{ method: 'email', folderState: 'broken' }, 'Ready to send', 'send'],
])('a pending check-in with %j gives the notice "%s"', (fields, title, action) => {
  expect(getNotice({ ...fields, pendingCheckInIds: ['a'] })).toMatchObject({ title, action });
});

test('an empty queue gives no notice while offline', () => {
  expect(getNotice({ isOnline: false })).toBeNull();
});

test('a folder that was picked offline says when it will be set up', () => {
  expect(getNotice({ folderState: 'recreating', isOnline: false }).message).toBe(
    'The folder will be set up when you reconnect.',
  );
});

test.each([
  ['', true],
  [' coach@example.com ', true],
  ['coach@example', false],
  ['a@example.com,b@example.com', false],
])('the validity of the e-mail %j is %s', (email, expected) => {
  expect(COACH_DETAILS_SCHEMA.isValidSync({ athleteName: '', email })).toBe(expected);
});
