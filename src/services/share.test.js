import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('resolves to false when the user dismisses the share sheet', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(share.shareMessage({ title: 'Match', message: 'Play?' })).resolves.toBe(false);
});

test('shares a text file as a base64 data URL of its UTF-8 bytes', async () => {
  Share.open.mockResolvedValue({ success: true });

  await share.shareTextFile({ fileName: 'members.csv', mimeType: 'text/csv', text: '\uFEFFMuñoz' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['data:text/csv;base64,77u/TXXDsW96'],
      filenames: ['members.csv'],
    }),
  );
});
