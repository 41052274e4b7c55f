import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { createDeviceIncomingShares } from '@/services/incomingShares/createDeviceIncomingShares';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

function sharePayloads(payloads) {
  getSharedPayloads.mockReturnValue(payloads);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
}

test('joins shared text and links, and ignores files', () => {
  sharePayloads([
    { shareType: 'text', value: 'Read this' },
    { shareType: 'image', value: 'file:///photo.jpg' },
    { shareType: 'url', value: 'https://example.com' },
  ]);
  expect(createDeviceIncomingShares().takeSharedText()).toBe('Read this\nhttps://example.com');
});

test('returns a share once', () => {
  sharePayloads([{ shareType: 'text', value: 'Stamps' }]);
  const incomingShares = createDeviceIncomingShares();
  incomingShares.takeSharedText();
  expect(incomingShares.takeSharedText()).toBeNull();
});
