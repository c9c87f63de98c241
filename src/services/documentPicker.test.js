import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://list', name: 'list.csv', size: 12, type: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/list.csv' }]);
});

test('gives the form data part a MIME type when the provider reports none', async () => {
  const { formDataPart } = await documentPicker.pickSpreadsheet();

  expect(formDataPart.type).toBe('application/octet-stream');
});

test('points the form data part at a local copy of the file', async () => {
  const { formDataPart } = await documentPicker.pickSpreadsheet();

  expect(formDataPart).toMatchObject({ uri: 'file:///cache/list.csv', name: 'list.csv' });
});

test('rejects when the file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('ENOSPC');
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickSpreadsheet()).resolves.toBeNull();
});

test('rejects with any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
