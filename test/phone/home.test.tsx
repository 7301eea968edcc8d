import { screen } from '@testing-library/react-native';
import { emptyCatalogue } from '@/domain/catalogue/catalogue';
import { encodeSnapshot } from '@/domain/catalogue/encodeSnapshot';
import { NOW } from './fixtures/time';
import { launchApp, setUpApp } from './support/setUpApp';

setUpApp();

test('Home shows recent sales below its empty state', async () => {
  const snapshotJson = encodeSnapshot(emptyCatalogue('test'), NOW);
  globalThis.fetch = async () => ({ ok: true, text: async () => snapshotJson });

  await launchApp();

  expect(screen.getByText('No watches listed yet')).toBeOnTheScreen();
  expect(screen.getByTestId('recently-sold-rail')).toBeOnTheScreen();
});
