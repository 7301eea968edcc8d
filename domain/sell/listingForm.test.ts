import { SUBMARINER } from '@/test/support/samples';
import { buildCopiedForm, buildForm, buildSubmission } from './listingForm';

const CONTENT = { ...SUBMARINER, photoUrls: ['cover.jpg', 'back.jpg'] };
const FORM = buildForm(CONTENT, 'A-17');

test('an unchanged form submits the content that it was built from', () => {
  expect(buildSubmission('id', FORM)).toEqual({ id: 'id', content: CONTENT, stockNumber: 'A-17' });
});

test.each([
  [{ price: '38.5k' }, { priceIls: 38_500 }],
  [{ year: ' ' }, { year: null }],
  [{ reference: ' ' }, { reference: null }],
  [{ brand: 'רולקס' }, { brand: 'Rolex' }],
  [{ model: ' submariner ' }, { model: 'Submariner' }],
])('%j is submitted as %j', (changes, expected) => {
  expect(buildSubmission('id', { ...FORM, ...changes }).content).toMatchObject(expected);
});

test('a form with a pending upload cannot be submitted', () => {
  const photos = [...FORM.photos, { id: 'new', url: null, isLocal: true, uploadedAt: null }];
  expect(() => buildSubmission('id', { ...FORM, photos })).toThrow('photo URL');
});

test('a copy omits only the photos and the stock number', () => {
  expect(buildCopiedForm(CONTENT)).toEqual({ ...FORM, photos: [], stockNumber: '' });
});
