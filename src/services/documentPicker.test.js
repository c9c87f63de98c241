import { pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

test('gives the form data part a MIME type when the provider reports none', async () => {
  pick.mockResolvedValue([{ uri: 'content://list', name: 'list.csv', size: 12, type: null }]);

  const file = await documentPicker.pickSpreadsheet();

  expect(file.formDataPart).toEqual({
    uri: 'content://list',
    name: 'list.csv',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickSpreadsheet()).resolves.toBeNull();
});

test('rejects with any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
