import { searchModelNames } from './searchModelNames';

const names = {
  'rolex--submariner': { brand: 'Rolex', model: 'Submariner' },
  'rolex--daytona': { brand: 'Rolex', model: 'Daytona' },
  'omega--speedmaster': { brand: 'Omega', model: 'Speedmaster' },
};

test.each([
  ['rolex', ['rolex--daytona', 'rolex--submariner']],
  ['subm', ['rolex--submariner']],
  ['speedmastr', ['omega--speedmaster']],
  ['רולקס דייטונה', ['rolex--daytona']],
  ['cartier', []],
])('"%s" finds %j', (query, expectedKeys) => {
  expect(searchModelNames(names, query)).toEqual(expectedKeys);
});
