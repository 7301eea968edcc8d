export const sellers = {
  title: 'Seller',
  ownTitle: 'Your seller page',
  emailConfirmed: 'Email confirmed',
  activeCount: 'For sale',
  saleCount: 'Sold',
  watches: 'Watches for sale',
  editProfile: 'Edit profile',
  emptyTitle: 'No watches for sale right now',
  emptyBody: 'New listings from this seller will appear here.',
  ownEmptyBody: 'Buyers will see your Active listings here.',
  unavailableTitle: 'This seller is unavailable',
  unavailableBody: 'The account is no longer active on Mahog.',
};
