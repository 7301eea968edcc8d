import { getDraftDirectory, getDraftEntry, getLastCityEntry } from '@/domain/sell/storageEntries';
import { deserializeEntry, getSessionKeyPrefix } from '@/domain/storage/StorageEntry';
import draftV1 from './draft.v1.json';
import lastCityV1 from './lastCity.v1.json';

const entry = getDraftEntry(getDraftDirectory('seller', null));
const parseDraft = (stored) => deserializeEntry(entry, JSON.stringify(stored));

test('a version 1 draft is read with all its fields', () => {
  const { form } = draftV1.value;
  const [uploadedPhoto, pendingPhoto] = form.photos;
  const photos = [{ ...uploadedPhoto, uploadedAt: new Date('2027-01-08T10:00:00Z') }, pendingPhoto];
  expect(parseDraft(draftV1)).toEqual({ ...draftV1.value, form: { ...form, photos } });
});

test.each([
  ['an unknown step', { step: 'payment' }],
  ['no listing id', { listingId: undefined }],
  ['no form', { form: null }],
  ['a numeric price', { form: { ...draftV1.value.form, price: 45_000 } }],
  ['an unknown condition', { form: { ...draftV1.value.form, condition: 'mint' } }],
])('a draft with %s is ignored', (_description, changes) => {
  expect(parseDraft({ ...draftV1, value: { ...draftV1.value, ...changes } })).toBeNull();
});

test('a draft is stored outside the prefix that sign-out deletes', () => {
  expect(entry.key.startsWith(getSessionKeyPrefix('seller'))).toBe(false);
});

test("no draft's directory contains another draft", () => {
  const directories = [
    getDraftDirectory('seller', null),
    getDraftDirectory('seller2', null),
    getDraftDirectory('seller', 'new'),
    getDraftDirectory('seller', 'new2'),
  ];
  for (const directory of directories) {
    expect(directories.filter((other) => other.startsWith(directory))).toEqual([directory]);
  }
});

test('a version 1 last city is read', () => {
  expect(deserializeEntry(getLastCityEntry('seller'), JSON.stringify(lastCityV1))).toBe('haifa');
});
