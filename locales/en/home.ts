export const home = {
  eyebrow: "Israel's watch market",
  headline: 'Fine watches, and what they are worth',
  promoted: { eyebrow: 'Promoted', title: 'Featured watches' },
  newest: { eyebrow: 'Just listed', title: 'New arrivals' },
  emptyTitle: 'No watches listed yet',
  emptyBody: 'Yours can be the first. It takes about a minute.',
  listAWatch: 'List a watch',
  brands: {
    Rolex: 'Rolex',
    Omega: 'Omega',
    Cartier: 'Cartier',
    Tudor: 'Tudor',
    'Patek Philippe': 'Patek Philippe',
    Breitling: 'Breitling',
  },
};
