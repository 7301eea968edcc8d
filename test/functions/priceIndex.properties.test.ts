import { array, constantFrom, integer, option, record, sample } from 'fast-check';
import { HOUR } from '@/domain/time/durations';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { decideSale, sellListing } from '../support/sales';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();

const ASKING_PRICE_ILS = 45_000;
const MODELS = ['daytona', 'submariner'];

const anyStep = record({
  model: constantFrom(...MODELS),
  soldPriceIls: option(integer({ min: 20_000, max: 90_000 })),
  delayHours: integer({ min: 0, max: 120 }),
  outcome: constantFrom('keep', 'keep', 'keep', 'undo', 'void', 'voidThenCount'),
  delivery: constantFrom('immediate', 'delayed', 'lost'),
});
const scenarios = sample(array(anyStep, { minLength: 28, maxLength: 28 }), {
  seed: 11,
  numRuns: 5,
});

const getDay = (time) => time.toLocaleDateString('sv-SE', { timeZone: 'Asia/Jerusalem' });
const getMean = (sales) => sales.reduce((sum, sale) => sum + sale.priceIls, 0) / sales.length;

/** Reference implementation that shares no code with the server. */
function recomputeEntries(allSales, model, now) {
  const sales = allSales.filter((sale) => sale.model === model);
  const getAgeDays = ({ day }) => (Date.parse(getDay(now)) - Date.parse(day)) / (24 * HOUR);
  const recent = sales.filter((sale) => getAgeDays(sale) < 30);
  const prior = sales.filter((sale) => getAgeDays(sale) >= 30 && getAgeDays(sale) < 60);
  const hasTrend = recent.length >= 3 && prior.length >= 3;
  const changePct = (getMean(recent) / getMean(prior) - 1) * 100;
  const months = [...new Set(sales.map(({ day }) => day.slice(0, 7)))];
  return months.map((month) => {
    const monthSales = sales.filter(({ day }) => day.startsWith(month));
    return {
      modelKey: `rolex--${model}`,
      month,
      salesCount: monthSales.length,
      avgPriceIls: Math.round(getMean(monthSales)),
      changePct30d: hasTrend && month === months.at(-1) ? expect.closeTo(changePct, 6) : null,
    };
  });
}

test.each(scenarios.map((steps, index) => [index, steps]))(
  'scenario %i gives the entries of a naive recomputation',
  async (_index, steps) => {
    backend.setTime('2026-01-25T20:30:00Z');
    const seller = await backend.createUser();
    const countedSales = [];
    const delayedEvents = [];

    async function deliverEvents(delivery) {
      const events = (await backend.triggerPoller.pollEvents()).filter(
        ({ trigger }) => trigger === 'indexSale',
      );
      if (delivery === 'delayed') delayedEvents.push(...events);
      if (delivery === 'immediate')
        for (const event of duplicateAndReverse(events)) await event.run();
    }

    for (const { model, soldPriceIls, delayHours, outcome, delivery } of steps) {
      backend.advanceTime(delayHours * HOUR);
      const { id } = await sellListing(backend, seller, soldPriceIls, {
        model,
        priceIls: ASKING_PRICE_ILS,
      });
      await deliverEvents(delivery);

      if (outcome === 'undo') await backend.callFunction(seller, 'undoSale', { listingId: id });
      if (outcome === 'void' || outcome === 'voidThenCount')
        await decideSale(backend, id, 'voided');
      if (outcome === 'voidThenCount') await decideSale(backend, id, 'counted');
      if (outcome === 'keep' || outcome === 'voidThenCount') {
        countedSales.push({
          model,
          priceIls: soldPriceIls ?? ASKING_PRICE_ILS,
          day: getDay(backend.server.now()),
        });
      }
    }
    for (const event of duplicateAndReverse(delayedEvents)) await event.run();
    await backend.runJobs('indexPendingSales', 'refreshTrends');

    const expectedEntries = MODELS.flatMap((model) =>
      recomputeEntries(countedSales, model, backend.server.now()),
    );
    expect(await backend.readCollection('indexEntries')).toMatchObject(expectedEntries);
  },
);
