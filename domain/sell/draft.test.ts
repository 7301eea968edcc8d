import { SUBMARINER } from '@/test/support/samples';
import {
  createDraft,
  expireUploads,
  findConflict,
  hasChanges,
  movePhoto,
  rebaseDraft,
  UPLOAD_TTL_MS,
} from './draft';
import { buildForm } from './listingForm';

const BASE_FORM = buildForm({ ...SUBMARINER, photoUrls: ['a', 'b', 'c'] }, null);
const REPRICED_FORM = { ...BASE_FORM, price: '41,000' };

const buildDraft = (changes) => ({
  ...createDraft('id', BASE_FORM),
  form: { ...BASE_FORM, ...changes },
});

test('a new draft has no changes', () => {
  expect(hasChanges(buildDraft({}))).toBe(false);
});

test('reordering photos is a change', () => {
  expect(hasChanges(buildDraft({ photos: movePhoto(BASE_FORM.photos, 0, 1) }))).toBe(true);
});

test.each([
  [2, 0, ['c', 'a', 'b']],
  [0, 2, ['b', 'c', 'a']],
  [1, 1, ['a', 'b', 'c']],
])('moving a photo from index %i to %i gives %j', (fromIndex, toIndex, expectedIds) => {
  expect(movePhoto(BASE_FORM.photos, fromIndex, toIndex).map(({ id }) => id)).toEqual(expectedIds);
});

describe('a listing that changed elsewhere', () => {
  test('supplies the fields that the draft did not change', () => {
    const { form } = rebaseDraft(buildDraft({ description: 'Serviced.' }), REPRICED_FORM);
    expect(form).toEqual({ ...REPRICED_FORM, description: 'Serviced.' });
  });

  test.each([{ description: 'Serviced.' }, { price: '41,000' }])(
    'does not conflict with %j',
    (changes) => {
      expect(findConflict(buildDraft(changes), REPRICED_FORM)).toBeNull();
    },
  );

  test('conflicts with a different price, and the error names the current price', () => {
    expect(findConflict(buildDraft({ price: '43,000' }), REPRICED_FORM)).toMatchObject({
      code: 'sell.errors.priceConflict',
      values: { price: expect.stringContaining('₪41,000') },
    });
  });

  test('conflicts with a different description', () => {
    const latestForm = { ...BASE_FORM, description: 'Polished.' };
    expect(findConflict(buildDraft({ description: 'Serviced.' }), latestForm)?.code).toBe(
      'sell.errors.conflict',
    );
  });

  test('no longer conflicts after a rebase', () => {
    const rebased = rebaseDraft(buildDraft({ price: '43,000' }), REPRICED_FORM);
    expect(findConflict(rebased, REPRICED_FORM)).toBeNull();
  });
});

test.each([
  [UPLOAD_TTL_MS, 'stored-url'],
  [UPLOAD_TTL_MS + 1, null],
])('an upload that is %i ms old has the URL %s', (ageMs, expectedUrl) => {
  const photos = [{ id: 'new', url: 'stored-url', isLocal: true, uploadedAt: new Date(0) }];
  expect(expireUploads(buildDraft({ photos }), new Date(ageMs)).form.photos[0].url).toBe(
    expectedUrl,
  );
});
