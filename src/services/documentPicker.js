import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

// Android reports a CSV file that Excel saved as types.xls.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

/** Android cannot measure an upload that a provider, such as a mail or cloud app, streams. */
async function copyToCache({ uri, name }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker = {
  /** Resolves to null when the user cancels. */
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      const name = file.name ?? 'members';
      const uri = await copyToCache({ uri: file.uri, name });
      return {
        name,
        size: file.size,
        formDataPart: { uri, name, type: 'application/octet-stream' },
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
