import Share from 'react-native-share';
import { createNativeShare } from './native-share';

// Every sheet is dismissed, which the library treats as an error by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

it('shares text and resolves on dismissal', async () => {
  await createNativeShare().shareText('ABCD2345');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: 'ABCD2345' }),
  );
});

it('shares a file by URI and MIME type, without filenames', async () => {
  const uri = 'file:///caches/report.csv';

  await createNativeShare().shareFile({ uri, mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: uri,
    type: 'text/csv',
    failOnCancel: false,
  });
});
