export const sharing = {
  share: 'Share',
  copied: 'Link copied',
  sellerHeadline: '{{name}} on Mahog',
  page: {
    openApp: 'Open in the Mahog app',
    openWeb: 'Continue in the browser',
    sellerDescription: 'Watches for sale',
    unavailableBody: 'This page has been taken down. There are more watches on Mahog.',
  },
  errors: { copyFailed: "The link couldn't be copied. Allow clipboard access and try again." },
};
