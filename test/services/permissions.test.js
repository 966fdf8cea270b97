import { ensurePermission } from '../../src/services/permissions';

const grantPermission = async () => ({ granted: true });
const refusePermission = async () => ({ granted: false });

test('a granted permission is not requested again', async () => {
  const requestPermission = jest.fn();

  await ensurePermission(grantPermission, requestPermission);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('a permission that the prompt grants resolves with true', async () => {
  expect(await ensurePermission(refusePermission, grantPermission)).toBe(true);
});

test('a permission that the prompt refuses resolves with false', async () => {
  expect(await ensurePermission(refusePermission, refusePermission)).toBe(false);
});
