export const listingTitle = ({ brand, model }: { brand: string; model: string }): string =>
  `${brand} ${model}`;
