import { addSales } from '@/dev/seed/addSales';
import { getMidMonthDate } from '@/domain/pricing/monthlySeries';
import { israelMonth } from '@/domain/time/israel';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import { expect, generateReference, test } from '../support/browser';
import { SUBMARINER } from '../support/samples';
import { SellerDriver } from '../support/SellerDriver';

function buildUniqueWatch() {
  const reference = generateReference();
  return { ...SUBMARINER, model: `Regatta ${reference}`, reference };
}

function buildSales(watch, offsetMonths, prices) {
  const soldAt = getMidMonthDate(israelMonth(new Date()), offsetMonths);
  return prices.map((priceIls) => ({ ...watch, priceIls, soldAt }));
}

test('the chart and the table show the same months, with gaps', async ({ backend, openPage }) => {
  const watch = buildUniqueWatch();
  const [{ modelKey }] = await addSales(backend.server, [
    ...buildSales(watch, -3, [39_000, 40_000, 41_000]),
    ...buildSales(watch, -2, [42_000]),
    ...buildSales(watch, -1, [43_000, 44_000, 45_000]),
  ]);
  const page = await openPage(null, `/prices/${modelKey}`);

  const chart = page.getByRole('img', { name: /^Line chart/ });
  await expect(chart).toHaveAccessibleName(/₪40,000;.*Too few sales;.*₪44,000;.*Too few sales$/);
  await chart.click({ position: { x: 70, y: 80 } });
  await expect(page.getByTestId('chart-selection')).toContainText('₪40,000');

  await page.getByRole('tab', { name: 'Table' }).click();
  await expect(page.getByRole('table', { name: 'Monthly average' }).getByRole('row')).toContainText(
    ['Average', 'Too few sales', '₪44,000', 'Too few sales', '₪40,000'],
  );
});

test("a listing links to its model's latest qualifying average", async ({ backend, openPage }) => {
  const watch = buildUniqueWatch();
  await addSales(backend.server, buildSales(watch, -1, [39_000, 40_000, 41_000]));
  const { id } = await backend.createListing(await backend.createUser(), {
    ...watch,
    priceIls: 44_000,
  });
  const page = await openPage(null, `/listing/${id}`);

  await page.getByRole('link', { name: '10.0% above the model average' }).click();
  await expect(page.getByTestId('model-headline')).toContainText(
    /Not enough sales yet.*average₪40,000/,
  );
});

test('the fair price gives a verdict only with three other sellers', async ({
  backend,
  openPage,
}) => {
  const watch = buildUniqueWatch();
  const listWatch = async (priceIls) =>
    backend.createListing(await backend.createUser(), { ...watch, priceIls });
  const { id } = await listWatch(70_000);
  await listWatch(44_000);
  await listWatch(45_000);
  const page = await openPage(null, `/listing/${id}`);
  const fairPrice = page.getByTestId('fair-price');
  await expect(fairPrice).toContainText('too few similar watches');
  await expect(fairPrice).not.toContainText('Above the range');

  await listWatch(46_000);
  await expect(fairPrice).toContainText('Above the range');
  await expect(fairPrice).toContainText('Based on 3 asking prices');
});

test('a comparable without a final price is labelled as an asking price', async ({
  backend,
  openPage,
}) => {
  const watch = buildUniqueWatch();
  await addSales(backend.server, buildSales({ ...watch, isFinalPrice: false }, -1, [41_000]));
  const { id } = await backend.createListing(await backend.createUser(), watch);
  const page = await openPage(null, `/listing/${id}`);

  await page.getByRole('button', { name: 'Show similar watches' }).click();
  await expect(page.getByTestId('comparable-row')).toHaveText([/₪41,000Last asking price/]);
});

test('a price cut appears in the price history', async ({ backend, openPage }) => {
  const seller = new SellerDriver(backend, await backend.createUser());
  const { id } = await backend.createListing(seller.account, buildUniqueWatch());
  const page = await openPage(null, `/listing/${id}`);

  await seller.editListing(id, { priceIls: 42_000 });
  await expect(page.getByTestId('price-history')).toContainText(/−₪3,000₪42,000.*₪45,000/);
});

test('a listing shows euros on request, with the dated rate', async ({ backend, openPage }) => {
  await setEuroRate(backend.server, 4);
  const { id } = await backend.createListing(await backend.createUser(), buildUniqueWatch());
  const page = await openPage(null, `/listing/${id}`);

  await page.getByRole('button', { name: 'Show in €' }).click();
  await expect(page.getByText('€11,250')).toBeVisible();
  await expect(page.getByText(/At ₪4 to the euro, as of \d/)).toBeVisible();
});
