import { Share } from 'react-native';
import { createSharingService } from './createSharingService';

test('the link is part of the message passed to the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const service = createSharingService({
    config: { functionsUrl: 'https://functions.mahog.test' },
  });
  await service.shareLink({ type: 'listing', id: 'listing1' }, 'Rolex Submariner', 'he');
  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Rolex Submariner\nhttps://functions.mahog.test/page-share?listing=listing1&lang=he',
  });
});
