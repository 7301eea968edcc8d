import { findAbuse } from '@/domain/safety/findAbuse';
import { findContactDetails } from '@/domain/safety/findContactDetails';
import { BRANDS } from '@/domain/watches/brands';
import { DEMO_WATCHES } from './watches';

test('every demo watch is named as the list of makers names it', () => {
  for (const { brand, model } of DEMO_WATCHES) {
    const maker = BRANDS.find(({ name }) => name === brand);
    expect(maker?.models.map(({ name }) => name)).toContain(model);
  }
});

test('no demo description would be refused', () => {
  const refused = DEMO_WATCHES.filter(
    (watch) =>
      findContactDetails(watch.description, watch).length || findAbuse(watch.description).length,
  );
  expect(refused.map(({ description }) => description)).toEqual([]);
});
