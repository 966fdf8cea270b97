import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import { buildShow } from '../support/builders';
import { renderCapture } from '../support/capture';
import { createTestServices } from '../support/services';

test('after a render error, Restart returns to Home with the session kept', async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  await buildShow(services);
  services.camera.Preview = () => {
    throw new Error('Preview failed to render');
  };
  await renderCapture(services);

  await pressButton('Restart');

  expect(screen.getByText('Check-in in progress')).toBeOnTheScreen();
});
